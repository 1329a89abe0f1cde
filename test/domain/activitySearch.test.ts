import {searchActivityTypes} from '../../src/domain/activitySearch';

describe('searchActivityTypes', () => {
  it.each([
    ['run', 'Run'],
    ['ru', 'Run'],
    ['bike', 'Ride'],
    ['  YOGA ', 'Yoga'],
    ['petanque', 'Pétanque'],
    ['run trail', 'Trail run'],
    ['cross country ski', 'Cross-country skiing'],
    ['soccer', 'Football'],
    ['kick boxing', 'Kickboxing'],
    ['jog', 'Jog'],
  ])('for "%s" ranks %s first', (query, expectedName) => {
    expect(searchActivityTypes(query)[0].name).toBe(expectedName);
  });

  it('finds a type through its category', () => {
    expect(searchActivityTypes('racket').map(({name}) => name)).toContain('Squash');
  });

  it('finds nothing for an unknown word', () => {
    expect(searchActivityTypes('quidditch')).toEqual([]);
  });
});
