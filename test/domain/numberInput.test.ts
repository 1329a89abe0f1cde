import {parseNumberInput} from '../../src/domain/numberInput';

it.each(['5.2', '5,2', ' 5.20 ', '05,2', '５．２'])('reads %j as 5.2', text => {
  expect(parseNumberInput(text)).toEqual({value: 5.2});
});

it('reports "1,000" as ambiguous', () => {
  expect(parseNumberInput('1,000')).toEqual({error: 'ambiguous'});
});

it.each(['', 'five', '-1', '1e3', '1.2.3'])('reports %j as invalid', text => {
  expect(parseNumberInput(text)).toEqual({error: 'invalid'});
});
