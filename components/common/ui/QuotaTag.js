import { Tag } from '../../ui';

/** What is left of a daily quota. `remainingLabel` words `remainingCount`. */
export function QuotaTag({ isPremium, remainingCount, remainingLabel, unlimitedLabel }) {
  return isPremium ? (
    <Tag tone="premium" icon="infinity" label={unlimitedLabel} />
  ) : (
    <Tag tone={remainingCount > 0 ? 'primary' : 'warning'} label={remainingLabel} />
  );
}
