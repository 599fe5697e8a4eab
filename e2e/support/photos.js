const BLADE_COLORS = {
  green: ['#1E5B2B', '#2F7D3A', '#4C9A45', '#74B85A', '#9BCF6E'],
  brown: ['#3F6B2F', '#8A7A3C', '#B39B52', '#CDB56E', '#E0CE8F'],
};

// Runs in the page.
function drawLawn({ width, height, bladeColors, flowerCount }) {
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const context = canvas.getContext('2d');
  let seed = 1;
  const getRandom = () => (seed = (seed * 16807) % 2147483647) / 2147483647;

  function drawStroke({ x, y, angle, length, thickness, color }) {
    Object.assign(context, { strokeStyle: color, lineWidth: thickness, lineCap: 'round' });
    context.beginPath();
    context.moveTo(x, y);
    context.lineTo(x + length * Math.sin(angle), y - length * Math.cos(angle));
    context.stroke();
  }

  context.fillStyle = '#17401F';
  context.fillRect(0, 0, width, height);
  for (let index = 0; index < 5000; index += 1) {
    drawStroke({
      x: getRandom() * width,
      y: getRandom() * height * 1.1,
      angle: (getRandom() - 0.5) * 0.9,
      length: height * (0.05 + getRandom() * 0.07),
      thickness: width / 240,
      color: bladeColors[index % bladeColors.length],
    });
  }
  for (let index = 0; index < flowerCount; index += 1) {
    const center = { x: width * (0.56 - index * 0.2), y: height * (0.45 + index * 0.14) };
    const radius = height * (0.15 - index * 0.05);
    for (let petalIndex = 0; petalIndex < 56; petalIndex += 1) {
      const isOuter = petalIndex < 28;
      drawStroke({
        ...center,
        angle: (petalIndex * Math.PI) / 14,
        length: isOuter ? radius : radius * 0.65,
        thickness: radius / 7,
        color: isOuter ? '#F5B81C' : '#FFD23F',
      });
    }
  }
  return canvas.toDataURL('image/jpeg', 0.85).split(',')[1];
}

/** Draws a lawn and returns it as a JPEG file for choosePhoto. `color` is `green` or `brown`. */
export async function createLawnPhoto(
  page,
  { width = 2000, height = 1500, color = 'green', flowerCount = 0 } = {},
) {
  const base64 = await page.evaluate(drawLawn, {
    width,
    height,
    bladeColors: BLADE_COLORS[color],
    flowerCount,
  });
  return { name: 'lawn.jpg', mimeType: 'image/jpeg', buffer: Buffer.from(base64, 'base64') };
}
