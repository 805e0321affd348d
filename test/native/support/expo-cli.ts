import { runProgram } from '../../../scripts/native/synth-compiler';

/** Runs the Expo CLI offline, without the test runner's NODE_ENV. */
export function runExpo(cliArguments: string[], projectDirectory = '.') {
  const env = { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', NODE_ENV: undefined };
  return runProgram('npx', ['--no', '--', 'expo', ...cliArguments], { cwd: projectDirectory, env });
}
