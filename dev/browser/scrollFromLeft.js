/**
 * Makes `ScrollView.scrollTo` count `x` from the left edge in right-to-left layouts, as on a phone.
 * A browser counts it from the right edge, in negative pixels.
 */
export function installScrollFromLeft() {
  const scrollFromStart = Element.prototype.scroll;
  Element.prototype.scroll = function scroll({ left, ...options }) {
    const isRightToLeft = getComputedStyle(this).direction === 'rtl';
    const origin = isRightToLeft ? this.clientWidth - this.scrollWidth : 0;
    scrollFromStart.call(this, { ...options, left: origin + left });
  };
}
