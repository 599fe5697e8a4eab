import { buildScan } from '../../test/buildScan';
import { buildProfile } from '../../test/factories';
import { chooseAlternative, listSpeciesChoices } from './alternatives';

function chooseByName(scan, name, profile = buildProfile()) {
  const alternative = listSpeciesChoices(scan).find((candidate) => candidate.name === name);
  return { ...scan, ...chooseAlternative(scan, alternative, profile) };
}

it("replaces a grass's facts with the catalog's for the climate zone", () => {
  const profile = buildProfile({ climateZone: 'maritime' });

  const { result } = chooseByName(buildScan('grass'), 'Kentucky bluegrass', profile);

  expect(result).toMatchObject({
    speciesId: 'kentuckyBluegrass',
    scientificName: 'Poa pratensis',
    mowHeightMinMm: 25,
    mowHeightMaxMm: 40,
    tips: null,
  });
});

it('keeps what was measured from the photo', () => {
  const { result } = chooseByName(buildScan('grass'), 'Zoysia');

  expect(result).toMatchObject({ healthLabel: 'Healthy', coveragePct: 82 });
});

it('gives no mowing height for a grass outside the catalog', () => {
  const alternatives = [{ speciesId: null, name: 'Blue grama', season: 'warm' }];

  const { result } = chooseByName(buildScan('grass', { result: { alternatives } }), 'Blue grama');

  expect(result).toMatchObject({ season: 'warm', scientificName: null, mowHeightMinMm: null });
});

it("drops all of the first weed's guidance", () => {
  const { result } = chooseByName(buildScan('weed'), 'Crabgrass');

  expect(result).toMatchObject({
    weedClass: 'grassy',
    lifeCycle: 'summerAnnual',
    preEmergent: null,
    postEmergent: null,
    manual: null,
    prevention: null,
  });
});

it('keeps the choices in order and appends the first guess', () => {
  const scan = chooseByName(buildScan('weed'), 'Lawn daisy');

  expect(listSpeciesChoices(scan)).toMatchObject([
    { name: 'Lawn daisy', isSelected: true },
    { name: 'Crabgrass', isSelected: false },
    { name: 'Dandelion', isSelected: false },
  ]);
});

it("restores the model's result when its first guess is chosen again", () => {
  const scan = buildScan('weed');
  const correctedScan = chooseByName(chooseByName(scan, 'Crabgrass'), 'Lawn daisy');

  expect(chooseByName(correctedScan, 'Dandelion')).toEqual({ ...scan, modelResult: null });
});
