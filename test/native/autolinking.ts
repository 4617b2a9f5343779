import { z } from 'zod';
import { runExpoCli } from './expoCli';

const androidProjectSchema = z.object({
  sourceDir: z.string(),
  modules: z.array(z.object({ classifier: z.string() })),
  packages: z.array(z.string()),
});
const iosModuleSchema = z.object({
  pods: z.array(z.object({ podspecDir: z.string() })),
  modules: z.array(z.object({ class: z.string() })),
});

const androidResultSchema = z.object({
  modules: z.array(z.object({ projects: z.array(androidProjectSchema).default([]) })),
});
const iosResultSchema = z.object({ modules: z.array(iosModuleSchema) });
const reactNativeConfigSchema = z.object({
  dependencies: z.record(
    z.string(),
    z.object({ platforms: z.object({ android: z.object({ sourceDir: z.string() }) }) }),
  ),
});

async function runAutolinking(command: string, platform: 'android' | 'apple'): Promise<unknown> {
  return JSON.parse(await runExpoCli('autolinking', [command, '--platform', platform, '--json']));
}

/** Maps the Android source directory of each linked Expo module to its Module and Package class names. */
export async function resolveAndroidModules(): Promise<Map<string, string[]>> {
  const result = androidResultSchema.parse(await runAutolinking('resolve', 'android'));
  const projects = result.modules.flatMap((expoModule) => expoModule.projects);
  return new Map(
    projects.map(({ sourceDir, modules, packages }) => [
      sourceDir,
      [...modules.map((entry) => entry.classifier), ...packages],
    ]),
  );
}

/** Maps the podspec directory of each linked Expo module to its module class names. */
export async function resolveIosModules(): Promise<Map<string, string[]>> {
  const result = iosResultSchema.parse(await runAutolinking('resolve', 'apple'));
  return new Map(
    result.modules.flatMap(({ pods, modules }) =>
      pods.map(({ podspecDir }) => [podspecDir, modules.map((entry) => entry.class)] as const),
    ),
  );
}

/** Lists the Android source directory of every linked Expo module and React Native library. */
export async function listAndroidLibraryDirectories(): Promise<string[]> {
  const expoModules = await resolveAndroidModules();
  const { dependencies } = reactNativeConfigSchema.parse(
    await runAutolinking('react-native-config', 'android'),
  );
  return [
    ...expoModules.keys(),
    ...Object.values(dependencies).map(({ platforms }) => platforms.android.sourceDir),
  ];
}
