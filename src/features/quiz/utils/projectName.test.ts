import { createProjectName } from './projectName';

test('names a project after its usage', () => {
  expect(createProjectName('ski', ['Weekender'])).toBe('Ski van');
});

test('appends the lowest unused number to a name that exists', () => {
  expect(createProjectName('ski', ['Ski van', 'Ski van 2'])).toBe('Ski van 3');
});
