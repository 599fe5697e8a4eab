export class UnavailableBilling {}
