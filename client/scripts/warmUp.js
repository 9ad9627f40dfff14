// A browser runs this while it loads the entry script, when its main thread is otherwise idle. The
// launch needs both APIs, and the first call of each takes 10 to 20 ms.
navigator.storage?.getDirectory().catch(() => {});
new Intl.NumberFormat().format(0);
