/** Runs a script's main function. A failure prints its message without a stack trace and sets exit code 1. */
export function runMain(main: () => Promise<void>): void {
  main().catch((error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
  });
}
