import * as z from 'zod';
import type { RtpReceiver, RtpSender, StatsReport } from '../platform/WebRtc';

const counterSchema = z.number().default(0);

const inboundCountersSchema = z.object({
  packetsReceived: counterSchema,
  // Unlike totalSamplesReceived, this stops when the sender is gone or playback has stopped.
  jitterBufferEmittedCount: counterSchema,
  framesDecoded: counterSchema,
});
export type InboundCounters = z.infer<typeof inboundCountersSchema>;

const sourceCountersSchema = z.object({
  totalAudioEnergy: counterSchema,
  totalSamplesDuration: counterSchema,
  frames: counterSchema,
});
export type SourceCounters = z.infer<typeof sourceCountersSchema>;

export async function readInboundCounters(receiver: RtpReceiver): Promise<InboundCounters> {
  return inboundCountersSchema.parse(findEntry(await receiver.getStats(), 'inbound-rtp'));
}

export async function readSourceCounters(sender: RtpSender): Promise<SourceCounters> {
  return sourceCountersSchema.parse(findEntry(await sender.getStats(), 'media-source'));
}

/** Returns an empty object until the report has an entry of `type`. */
function findEntry(report: StatsReport, type: string): object {
  let matchingEntry: object = {};
  report.forEach((entry) => {
    if (typeof entry === 'object' && entry && 'type' in entry && entry.type === type) matchingEntry = entry;
  });
  return matchingEntry;
}
