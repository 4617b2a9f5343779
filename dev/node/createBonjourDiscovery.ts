import { Bonjour, type Service } from 'bonjour-service';
import * as z from 'zod';
import { SERVICE_TYPE, type Discovery } from '../../src/core/platform/Discovery';
import type { Logger } from '../../src/core/platform/Logger';
import { Timer } from '../../src/core/runtime/Timer';

const SERVICE_OPTIONS = { type: SERVICE_TYPE.name, protocol: SERVICE_TYPE.protocol };
// The query schedule of RFC 6762, section 5.2.
const FIRST_QUERY_DELAY_MS = 1_000;
const MAX_QUERY_DELAY_MS = 60 * 60_000;

const txtSchema = z.record(z.string(), z.unknown()).catch({});

export function createBonjourDiscovery(logger: Logger): Discovery {
  const bonjour = new Bonjour({}, (error: NodeJS.ErrnoException) => {
    // There is no route while the address changes. The core publishes again afterwards.
    if (error.code !== 'ENETUNREACH') logger.logError('answerMdnsQuery', error);
  });
  return {
    publish({ instanceName, port, txt }, onPublished) {
      const service = bonjour.publish({
        ...SERVICE_OPTIONS,
        name: instanceName,
        // The default is the computer's host name without ".local", which other responders cannot resolve.
        host: `${instanceName}.local`,
        port,
        txt,
        disableIPv6: true,
        // instanceName holds a UUID, so it cannot conflict.
        probe: false,
      });
      service.once('up', onPublished);
      return () => {
        service.off('up', onPublished);
        // A device has one advertisement at a time.
        bonjour.unpublishAll();
      };
    },

    browse({ onResolved, onRemoved }) {
      // bonjour-service never queries for an address that the first answer omits. The core then uses TXT `ip`.
      function reportService({ name, port, addresses = [], txt }: Service): void {
        onResolved({ instanceName: name, port, addresses, txt: txtSchema.parse(txt) });
      }
      const browser = bonjour.find(SERVICE_OPTIONS, reportService);
      browser.on('srv-update', reportService);
      browser.on('txt-update', reportService);
      browser.on('down', ({ name }) => onRemoved(name));
      // bonjour-service queries once, and a responder ignores a query that follows its own announcement closely.
      const queryTimer = new Timer();
      function scheduleQuery(delayMs: number): void {
        queryTimer.start(delayMs, () => {
          browser.update();
          scheduleQuery(Math.min(2 * delayMs, MAX_QUERY_DELAY_MS));
        });
      }
      scheduleQuery(FIRST_QUERY_DELAY_MS);
      return () => {
        queryTimer.cancel();
        browser.stop();
      };
    },
  };
}
