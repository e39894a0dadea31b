import { temporaryProject } from './temporaryProject';

/** Generates a native project as a release build would. It needs no platform SDK. */
export function prebuild(platform: 'android' | 'ios') {
  const project = temporaryProject(['package.json', 'app.json', 'assets', 'modules', 'plugins']);
  const { status, stderr } = project.run(
    'expo/bin/cli',
    'prebuild',
    '--no-install',
    '-p',
    platform,
  );
  if (status !== 0) throw new Error(stderr);
  return project;
}
