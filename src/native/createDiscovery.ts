import type Zeroconf from 'react-native-zeroconf';
import { SERVICE_TYPE, type Discovery } from '../core/platform/Discovery';
import type { Logger } from '../core/platform/Logger';
import { logRejection } from '../core/runtime/logRejection';

const SERVICE_OPTIONS = { type: SERVICE_TYPE.name, protocol: SERVICE_TYPE.protocol };

export function createDiscovery(zeroconf: Zeroconf, logger: Logger): Discovery {
  return {
    publish({ instanceName, port, txt }, onPublished) {
      let isCancelled = false;
      const publication = zeroconf
        .publishService({ ...SERVICE_OPTIONS, name: instanceName, port, txt })
        .catch((error: unknown) => {
          logger.logError('publishService', error);
          return null;
        });
      void publication.then((service) => {
        if (service && !isCancelled) onPublished();
      });

      return () => {
        if (isCancelled) return;
        isCancelled = true;
        // Only a completed publication can be removed, and only by the name that the system gave it.
        const removal = publication.then((service) => service && zeroconf.unpublishService(service.name));
        logRejection(logger, 'unpublishService', removal);
      };
    },

    browse({ onResolved, onRemoved }) {
      const unsubscribes = [
        zeroconf.subscribe('resolved', ({ name, port, addresses, txt }) => {
          onResolved({ instanceName: name, port, addresses, txt });
        }),
        zeroconf.subscribe('remove', onRemoved),
        zeroconf.subscribe('error', (error) => logger.logError('browseServices', error)),
      ];
      zeroconf.scan(SERVICE_OPTIONS);

      return () => {
        for (const unsubscribe of unsubscribes) unsubscribe();
        zeroconf.stop();
      };
    },
  };
}
