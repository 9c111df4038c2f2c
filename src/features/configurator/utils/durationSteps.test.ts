import { decreaseDuration, increaseDuration } from './durationSteps';

describe('increaseDuration', () => {
  it.each([
    [0, 1],
    [9, 10],
    [12, 15],
    [55, 60],
    [72, 90],
    [240, 300],
    [1440, 1440],
  ])('steps from %d to %d minutes', (minutes, expectedMinutes) => {
    expect(increaseDuration(minutes / 60)).toBe(expectedMinutes / 60);
  });
});

describe('decreaseDuration', () => {
  it.each([
    [0, 0],
    [1, 0],
    [10, 9],
    [12, 10],
    [60, 55],
    [72, 60],
    [240, 210],
    [1440, 1380],
  ])('steps from %d to %d minutes', (minutes, expectedMinutes) => {
    expect(decreaseDuration(minutes / 60)).toBe(expectedMinutes / 60);
  });
});
