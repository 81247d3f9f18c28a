import { estimateBpm, recordTap } from './tapTempo';

it('gives no tempo for one tap', () => {
  expect(estimateBpm([1000])).toBeNull();
});

it('averages uneven taps', () => {
  expect(estimateBpm([0, 480, 1020, 1500])).toBe(120);
});

it('limits the tempo to 300 BPM', () => {
  expect(estimateBpm([0, 50])).toBe(300);
});

it('starts a new measurement after a pause of more than 3 seconds', () => {
  expect(recordTap([0, 500], 3501)).toEqual([3501]);
});
