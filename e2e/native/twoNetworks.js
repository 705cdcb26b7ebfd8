// Loaded ahead of `npm run phone`. Stands in for a computer that lists a container's network before its Wi-Fi, and for
// Expo, which only prints the settings that it was given. Both addresses are loopback, so nothing leaves the machine.
import processes from 'node:child_process';
import dgram from 'node:dgram';
import { syncBuiltinESMExports } from 'node:module';
import os from 'node:os';

const WIFI = '127.0.0.1';
const network = (address) => [
  { address, family: 'IPv4', internal: false, netmask: '255.255.255.255', mac: '02:00:00:00:00:01' },
];

os.networkInterfaces = () => ({ docker0: network('127.0.0.2'), wlan0: network(WIFI) });

// The default route is found by asking which address a connected socket was given.
dgram.createSocket = () => ({
  connect: (port, host, connected) => connected(),
  address: () => ({ address: WIFI }),
  on() {},
  close() {},
  unref() {},
});

const { spawn } = processes;
const PRINT_SETTINGS = `Object.entries(process.env).filter(([name]) => /^(EXPO|REACT_NATIVE)_/.test(name)).map((pair) => pair.join('=')).join('\\n')`;
processes.spawn = (program, args, options) =>
  spawn(program, args[1] === 'start' ? ['--print', PRINT_SETTINGS] : args, options);

syncBuiltinESMExports();
