import { createContext, useContext, useSyncExternalStore, type Context } from 'react';
import type { Device } from '../../engine/device';
import type { Engine, EngineState } from '../../engine/engine';

export const DeviceContext = createContext<Device | null>(null);
export const EngineContext = createContext<Engine | null>(null);

export function useProvided<Value>(context: Context<Value | null>): Value {
  const value = useContext(context);
  if (value === null) throw new Error('This screen is outside the shell that provides for it.');
  return value;
}

export function useDevice(): Device {
  return useProvided(DeviceContext);
}

export function useEngine(): Engine {
  return useProvided(EngineContext);
}

/** Renders again only when the selected part is another object or value. */
export function useEngineState<Part>(select: (state: EngineState) => Part): Part {
  const engine = useEngine();
  return useSyncExternalStore(engine.subscribe, () => select(engine.state));
}
