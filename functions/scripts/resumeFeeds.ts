import { parseArgs } from 'node:util';
import { runCommand } from './cli';
import { connectStore } from './connectStore';

await runCommand(async () => {
  const store = connectStore(
    parseArgs({ options: { project: { type: 'string' } } }).values.project,
  );
  if (!store) throw new Error('Usage: npm run feed:resume -- --project <Firebase project ID>');
  const pauses = await store.feedPauses.get();
  for (const pause of pauses.docs) {
    await pause.ref.delete();
    console.log(`Resumed ${pause.id}, which stopped after: ${pause.data().reason}`);
  }
  if (pauses.empty) console.log('No feed is paused.');
});
