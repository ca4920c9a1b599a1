import {startStandIn} from '@steelyard/dev';

// Runs as a process of its own, on the database that it is given, until its parent lets go.
void startStandIn({database: JSON.parse(process.argv[2])}).then(server => {
  process.on('disconnect', () => server.stop());
  process.send(server.url);
});
