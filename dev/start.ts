import concurrently, { type ConcurrentlyCommandInput } from 'concurrently';
import { parseArgs } from 'node:util';
import waitOn from 'wait-on';
import { demoLogins } from './demo/logins';
import { seedDemoPlant } from './demo/seedDemoPlant';

const listenAddress = process.env.LISTEN_ADDRESS ?? '127.0.0.1:8080';
const serverUrl = `http://${listenAddress.replace(/^(0\.0\.0\.0)?:/, '127.0.0.1:')}`;
const previewPort = Number(process.env.PREVIEW_PORT ?? 5173);
const metroPort = Number(process.env.METRO_PORT ?? 8081);

const { values: options } = parseArgs({
  options: { metro: { type: 'boolean', default: true } },
  allowNegative: true,
});

async function seedWhenReady(): Promise<void> {
  await waitOn({ resources: [`tcp:${new URL(serverUrl).host}`] });
  await seedDemoPlant(serverUrl);
  console.table(Object.values(demoLogins), [
    'profileName',
    'email',
    'password',
  ]);
  console.log(`Server:  ${serverUrl}`);
  console.log(`Preview: http://localhost:${previewPort}`);
}

const processes: ConcurrentlyCommandInput[] = [
  {
    name: 'server',
    command: 'go -C server run ./dev',
    env: { LISTEN_ADDRESS: listenAddress },
  },
  {
    name: 'preview',
    command: `vite serve dev --port ${previewPort} --strictPort --logLevel warn`,
    env: { SERVER_URL: serverUrl },
  },
];
if (options.metro) {
  processes.push({
    name: 'metro',
    command: `react-native start --no-interactive --port ${metroPort}`,
  });
}

const { commands, result } = concurrently(processes, {
  prefixColors: 'auto',
  killOthersOn: ['failure', 'success'],
});

// Exits explicitly, because waitOn keeps polling for a server that failed to start.
result.then(
  () => process.exit(),
  () => process.exit(1),
);

seedWhenReady().catch(error => {
  console.error('Seeding the demo plant failed:', error);
  process.exitCode = 1;
  commands.forEach(command => command.kill());
});
