export interface Task {
  name: string;
  run(): Promise<unknown>;
}

async function attempt(task: Task) {
  const started = performance.now();
  const passed = await task.run().then(
    () => true,
    (error: Error) => {
      console.error(`\n${task.name} failed: ${error.message}`);
      return false;
    },
  );
  return { name: task.name, passed, seconds: Math.round((performance.now() - started) / 1000) };
}

/**
 * Runs the lanes side by side, and each lane's tasks in turn. A failure stops nothing, so one run
 * shows all that is wrong.
 */
export async function runTasks(lanes: Task[][]): Promise<void> {
  const outcomes: Awaited<ReturnType<typeof attempt>>[] = [];
  await Promise.all(
    lanes.map(async (lane) => {
      for (const task of lane) outcomes.push(await attempt(task));
    }),
  );

  console.log();
  for (const { name, passed, seconds } of outcomes) {
    console.log(`${passed ? 'ok    ' : 'FAILED'}  ${name} (${seconds} s)`);
  }
  const failed = outcomes.filter(({ passed }) => !passed).map(({ name }) => name);
  if (failed.length > 0) throw new Error(`Failed: ${failed.join(', ')}.`);
}
