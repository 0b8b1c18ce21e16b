import * as ar from '../locales/ar';
import * as en from '../locales/en';
import * as he from '../locales/he';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

/** Lists "key: variable" pairs. A plural form may spell out `count`, so that one is left out. */
function listVariables(resource, path = '') {
  if (typeof resource === 'string') {
    const variables = resource.match(/(?<={{)\w+/g) ?? [];
    return variables
      .filter((name) => name !== 'count')
      .map((name) => `${path.replace(PLURAL_SUFFIX, '')}: ${name}`);
  }
  return Object.entries(resource).flatMap(([key, value]) => listVariables(value, `${path}.${key}`));
}

test.each([
  ['Arabic', ar],
  ['Hebrew', he],
])('%s interpolates the same variables as English', (_name, resources) => {
  expect(new Set(listVariables(resources))).toEqual(new Set(listVariables(en)));
});
