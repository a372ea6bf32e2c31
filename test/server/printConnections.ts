// Preloaded into a server process and its threads, to list what they contact.
import { subscribe } from 'node:diagnostics_channel';
import { writeSync } from 'node:fs';
import { Socket } from 'node:net';

const { connect } = Socket.prototype;

Socket.prototype.connect = function (this: Socket, ...args: unknown[]) {
  this.once('lookup', (_error, _address, _family, host) =>
    writeSync(1, `connection to ${host}\n`),
  );
  this.on('connectionAttempt', (address, port) =>
    writeSync(1, `connection to ${address}:${port}\n`),
  );
  return Reflect.apply(connect, this, args);
};

subscribe('udp.socket', () => writeSync(1, 'connection to udp\n'));
