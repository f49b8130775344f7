const SHUTDOWN_TIMEOUT_MS = 15_000;

/** Runs `close` on the first SIGINT or SIGTERM, then exits. */
export const closeOnSignal = close => {
  let isClosing = false;
  const shutDown = async () => {
    // npm forwards a terminal's signal, so the process can receive it twice.
    if (isClosing) return;
    isClosing = true;
    setTimeout(() => process.exit(1), SHUTDOWN_TIMEOUT_MS);
    await close();
    process.exit(0);
  };
  process.on('SIGINT', shutDown);
  process.on('SIGTERM', shutDown);
};
