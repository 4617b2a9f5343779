import type { ref } from 'valtio/vanilla';

/** An object that valtio state holds by reference: it is not proxied, and snapshots return it unchanged. */
export type Ref<Value extends object> = ReturnType<typeof ref<Value>>;
