import { useState } from 'react';

import { useIsPremium } from '../../components/common/hooks/useQuota';
import { Banner, Button, Chip, Row, SectionLabel, Sheet, Text } from '../../components/ui';
import { useServices, useStores } from '../../stores/AppContext';
import { BILLING_SCENARIOS } from '../FakeBilling';
import { DevMarker } from './DevMarker';
import { readDevSetting } from './devSettings';
import { useServerScenarios } from './useServerScenarios';

const isMarkerHidden = readDevSetting('isDevMarkerHidden');

function ScenarioPicker({ label, names, selectedName, isFake = true, onSelect }) {
  return (
    <>
      <SectionLabel label={label} />
      {isFake ? (
        <Row role="radiogroup" aria-label={label}>
          {names.map((name) => (
            <Chip
              key={name}
              label={name}
              isSelected={name === selectedName}
              onPress={() => onSelect(name)}
            />
          ))}
        </Row>
      ) : (
        <Text color="secondaryText">A real server answers.</Text>
      )}
    </>
  );
}

function BillingSection() {
  const { billing } = useServices();
  const { verifyEntitlement } = useStores().entitlement.getState();
  const isPremium = useIsPremium();
  const [scenario, setScenario] = useState(billing.scenario);

  function selectScenario(name) {
    billing.setScenario(name);
    setScenario(name);
  }

  function expireSubscription() {
    billing.expireSubscription();
    verifyEntitlement();
  }

  return (
    <>
      <ScenarioPicker
        label="Billing"
        names={BILLING_SCENARIOS}
        selectedName={scenario}
        onSelect={selectScenario}
      />
      <Button
        variant="secondary"
        label="Expire the subscription"
        disabled={!isPremium}
        onPress={expireSubscription}
      />
    </>
  );
}

function ServerSection({ scenarios, loadScenarios, selectScenario }) {
  const stores = useStores();

  // The app would otherwise show its cached forecast until that is out of date.
  async function selectWeather(weather) {
    await selectScenario({ weather });
    const { cache, request, fetchForecast } = stores.weather.getState();
    const cell = (cache ?? request)?.cell;
    if (cell) {
      await fetchForecast(cell);
    }
  }

  if (!scenarios) {
    return (
      <Banner
        tone="warning"
        message="The dev server is unreachable."
        actionLabel="Retry"
        onAction={loadScenarios}
      />
    );
  }
  return (
    <>
      <ScenarioPicker
        label="Model"
        names={scenarios.modelScenarios}
        selectedName={scenarios.model}
        isFake={scenarios.isModelFake}
        onSelect={(model) => selectScenario({ model })}
      />
      <ScenarioPicker
        label="Weather"
        names={scenarios.weatherScenarios}
        selectedName={scenarios.weather}
        isFake={scenarios.isWeatherFake}
        onSelect={selectWeather}
      />
    </>
  );
}

function getMarkerLabel(scenarios) {
  // The fakes are the default, also while the server is still starting.
  if (!scenarios || scenarios.isModelFake) return 'Canned results';
  return scenarios.isWeatherFake ? 'Canned weather' : 'Test purchases';
}

export function DevMenu({ apiBaseUrl }) {
  const [isOpen, setIsOpen] = useState(false);
  const serverState = useServerScenarios(apiBaseUrl);

  function openMenu() {
    serverState.loadScenarios();
    setIsOpen(true);
  }

  if (!isOpen) {
    return (
      !isMarkerHidden && (
        <DevMarker label={getMarkerLabel(serverState.scenarios)} onPress={openMenu} />
      )
    );
  }
  return (
    <Sheet title="Dev menu" onClose={() => setIsOpen(false)}>
      <Text color="secondaryText">
        Canned results ignore your photo and question. Purchases cost nothing.
      </Text>
      <BillingSection />
      <ServerSection {...serverState} />
    </Sheet>
  );
}
