import { createLocationStandIn } from '@/dev/standIns/location';
import { createNetworkStandIn } from '@/dev/standIns/network';
import type { Location } from '@/src/services/location';
import type { Network } from '@/src/services/network';
import type { Services } from '@/src/services/services';
import { fixFor, type Conditions } from './conditions';

/** As a phone does, or an imposed position would grow old. */
const REPORT_EVERY_MS = 5000;

export interface Switchboard {
  services: Services;
  conditions: Conditions;
  set(conditions: Conditions): void;
}

/** Stands between the app and the device's services, to impose a network, permission or position. */
export function createSwitchboard(device: Services, initial: Conditions): Switchboard {
  const imposed = { location: createLocationStandIn(), network: createNetworkStandIn() };
  const source = (): Location =>
    board.conditions.position === 'device' ? device.location : imposed.location;

  function reportPosition(): void {
    imposed.location.moveTo(fixFor(board.conditions.position, Date.now()));
  }

  async function overNetwork<Result>(read: () => Promise<Result>): Promise<Result> {
    if (board.conditions.network === 'offline') throw new Error('The network is switched off');
    return board.conditions.network === 'slow' ? new Promise(() => undefined) : read();
  }

  const network: Network = {
    watch(listener) {
      const stops = [
        device.network.watch((online) => listener(online && imposed.network.isOnline())),
        imposed.network.watch(listener),
      ];
      return () => stops.forEach((stop) => stop());
    },
  };

  const location: Location = {
    async requestAccess() {
      const { permission } = board.conditions;
      return permission === 'device' ? source().requestAccess() : permission;
    },
    async checkAccess() {
      const { permission } = board.conditions;
      return permission === 'device' ? source().checkAccess() : permission;
    },
    lastKnown: () => source().lastKnown(),
    async watch(listener) {
      const stops = [await imposed.location.watch(listener)];
      if (source() === device.location) {
        stops.push(
          await device.location.watch((fix) => source() === device.location && listener(fix)),
        );
      }
      return () => stops.forEach((stop) => stop());
    },
  };

  const board: Switchboard = {
    conditions: initial,
    set(conditions) {
      board.conditions = conditions;
      imposed.network.setOnline(conditions.network !== 'offline');
      reportPosition();
    },
    services: {
      ...device,
      network,
      location,
      catalog: {
        readTile: (tileId) => overNetwork(() => device.catalog.readTile(tileId)),
        readProducts: () => overNetwork(() => device.catalog.readProducts()),
      },
    },
  };
  board.set(initial);
  setInterval(reportPosition, REPORT_EVERY_MS);
  return board;
}
