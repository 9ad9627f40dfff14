// A browser runs this while it loads the entry script, when its main thread is otherwise idle. The
// launch needs these APIs, and the first call of each takes up to 20 ms.
navigator.locks?.query().catch(() => {});
navigator.storage?.getDirectory().catch(() => {});
new Intl.NumberFormat().format(0);
