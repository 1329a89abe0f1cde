import {layOutLabels} from '../../src/components/charts/axisLabels';

const LABELS = ['26 Oct 2026', '30 Nov 2026', '4 Jan 2027'].map((text, index) => ({
  position: index / 2,
  text,
}));

function layOutAtWidth(width: number) {
  return layOutLabels(LABELS, position => position * width, width);
}

it('keeps labels that fit', () => {
  expect(layOutAtWidth(300)).toHaveLength(3);
});

it('drops the middle label where it would touch the others', () => {
  expect(layOutAtWidth(200).map(label => label.text)).toEqual(['26 Oct 2026', '4 Jan 2027']);
});

it('moves the outer labels inside the chart', () => {
  expect(layOutAtWidth(300).map(label => Math.round(label.centerX))).toEqual([34, 150, 269]);
});
