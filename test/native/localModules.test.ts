import path from 'node:path';
import { resolveAndroidModules, resolveIosModules } from './autolinking';
import {
  listModuleNames,
  MODULES_DIRECTORY,
  readKotlinSources,
  readSwiftSources,
  readTypeScriptSource,
} from './localModules';
import { parseNativeDeclaration, parseTypeScriptDeclaration } from './moduleDeclaration';

let androidModules: Map<string, string[]>;
let iosModules: Map<string, string[]>;

function findKotlinExpoClasses(source: string) {
  const packageName = /^package (\S+)/m.exec(source)?.[1];
  const classNames = source.match(/(?<=class )\w+(?= : (Module|Package)\b)/g) ?? [];
  return classNames.map((className) => [packageName, className].join('.'));
}

function findSwiftExpoClasses(source: string) {
  return source.match(/(?<=public class )\w+(?=: Module\b)/g) ?? [];
}

beforeAll(async () => {
  [androidModules, iosModules] = await Promise.all([resolveAndroidModules(), resolveIosModules()]);
});

describe.each(listModuleNames())('%s', (moduleName) => {
  const typeScriptDeclaration = parseTypeScriptDeclaration(readTypeScriptSource(moduleName));

  test('autolinks its Kotlin classes', () => {
    const expectedClassNames = readKotlinSources(moduleName).flatMap(findKotlinExpoClasses);

    const linkedClassNames = androidModules.get(path.join(MODULES_DIRECTORY, moduleName, 'android'));

    expect(linkedClassNames?.toSorted()).toEqual(expectedClassNames.toSorted());
  });

  test('autolinks its Swift class', () => {
    const expectedClassNames = readSwiftSources(moduleName).flatMap(findSwiftExpoClasses);

    const linkedClassNames = iosModules.get(path.join(MODULES_DIRECTORY, moduleName, 'ios'));

    expect(linkedClassNames).toEqual(expectedClassNames);
  });

  test('declares at least one function in TypeScript', () => {
    expect(typeScriptDeclaration.functions.size).toBeGreaterThan(0);
  });

  test('has the same name, functions and events in Kotlin as in TypeScript', () => {
    const declaration = parseNativeDeclaration('kotlin', readKotlinSources(moduleName).join('\n'));

    expect(declaration).toEqual(typeScriptDeclaration);
  });

  test('has the same name, functions and events in Swift as in TypeScript', () => {
    const declaration = parseNativeDeclaration('swift', readSwiftSources(moduleName).join('\n'));

    expect(declaration).toEqual(typeScriptDeclaration);
  });
});
