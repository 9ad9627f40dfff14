// The first number that a process formats loads locale data, which takes about 20 ms. Its threads
// share that data, so this worker spares the main thread the wait.
new Intl.NumberFormat().format(0);
self.close();
