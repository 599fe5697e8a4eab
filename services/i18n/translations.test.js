import { createI18n } from './createI18n';
import { LANGUAGES } from './languages';

it.each(LANGUAGES.map((language) => language.tag))(
  'loads the text of %s from its own file',
  (tag) => {
    const { onboarding } = require(`../../locales/${tag}.json`);

    expect(createI18n(tag).t('onboarding.headline')).toBe(onboarding.headline);
  },
);

it('evaluates only English and the active language', () => {
  const loadFrench = jest.fn(() => ({}));
  jest.doMock('../../locales/fr.json', loadFrench);

  jest.isolateModules(() => require('./createI18n').createI18n('de'));

  expect(loadFrench).not.toHaveBeenCalled();
});

it("applies a language's own plural forms", () => {
  const { calculator } = require('../../locales/pl.json');

  expect(createI18n('pl').t('calculator.bagCount', { count: 22 })).toBe(
    calculator.bagCount_few.replace('{{count, number}}', '22'),
  );
});
