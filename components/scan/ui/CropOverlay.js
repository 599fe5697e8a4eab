import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CORNER_EDGES, getCropBox, moveCropHandle } from '../../../domain/scan/crop';
import { useTheme } from '../../../styles/theme';
import { MIN_TARGET_SIZE } from '../../../styles/tokens';
import { useFormatters } from '../../common/hooks/useFormatters';
import { CropFrame } from './CropFrame';
import { CropHandle } from './CropHandle';
import { ScanSweep } from './ScanSweep';

// Corner handles do not overlap at this size.
const MIN_FRAME_SIZE = MIN_TARGET_SIZE;

function getCornerBox(cropBox, [xEdge, yEdge]) {
  return {
    x: cropBox.x + (xEdge === 'right' ? cropBox.width : 0) - MIN_TARGET_SIZE / 2,
    y: cropBox.y + (yEdge === 'bottom' ? cropBox.height : 0) - MIN_TARGET_SIZE / 2,
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
  };
}

/** The crop frame with its handles or, while `isAnalysing`, with the sweep. */
export function CropOverlay({ stageSize, photoBox, crop, cropPixels, isAnalysing, onChangeCrop }) {
  const { t } = useTranslation();
  const { isRightToLeft } = useTheme();
  const { formatNumber } = useFormatters();
  const [draggedCrop, setDraggedCrop] = useState(null);
  const cropBox = getCropBox(draggedCrop ?? crop, photoBox);

  // A photo is never mirrored, so `x` counts from the physical left edge in every language.
  const getPositionStyle = ({ x, y, width, height }) => ({
    position: 'absolute',
    start: isRightToLeft ? stageSize.width - x - width : x,
    top: y,
    width,
    height,
  });

  function getMovedCrop(handle, { x, y }) {
    const { width, height } = photoBox;
    return moveCropHandle(crop, {
      handle,
      offset: { x: x / width, y: y / height },
      minSize: { width: MIN_FRAME_SIZE / width, height: MIN_FRAME_SIZE / height },
    });
  }

  function renderHandle(handle, box) {
    return (
      <CropHandle
        key={handle}
        handle={handle}
        valueText={t('crop.size', {
          width: formatNumber(cropPixels.width),
          height: formatNumber(cropPixels.height),
        })}
        style={getPositionStyle(box)}
        onDrag={(offset) => setDraggedCrop(getMovedCrop(handle, offset))}
        onMove={(offset) => {
          setDraggedCrop(null);
          onChangeCrop(getMovedCrop(handle, offset));
        }}
      />
    );
  }

  return (
    <>
      <CropFrame stageSize={stageSize} cropBox={cropBox} hasGrid={!isAnalysing} />
      {isAnalysing ? (
        <ScanSweep height={cropBox.height} style={getPositionStyle(cropBox)} />
      ) : (
        <>
          {renderHandle('frame', cropBox)}
          {Object.entries(CORNER_EDGES).map(([corner, edges]) =>
            renderHandle(corner, getCornerBox(cropBox, edges)),
          )}
        </>
      )}
    </>
  );
}
