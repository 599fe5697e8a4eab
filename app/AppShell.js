import { useEntitlementSync } from '../components/premium/hooks/useEntitlementSync';
import { PaywallHost } from '../components/premium/PaywallHost';
import { useEnvironmentSync } from '../components/common/hooks/useEnvironmentSync';
import { NavigationRoot } from './navigation/NavigationRoot';
import { RootNavigator } from './navigation/RootNavigator';

export function AppShell({ children }) {
  useEnvironmentSync();
  useEntitlementSync();

  return (
    <NavigationRoot>
      <RootNavigator />
      <PaywallHost />
      {children}
    </NavigationRoot>
  );
}
