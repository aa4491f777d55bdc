import { pictureMs, type Plan, type VideoPlan } from '../plan/plan';
import type { Encoder, Encoding } from './encoders';

/** How a plan is carried out. */
export interface Route {
  /** What the route's failure is remembered by. Null if it says nothing about the device. */
  name: string | null;
  /** Null copies the picture, or there is none. */
  encoder: Encoder | null;
  /** Arguments that go before the input. */
  decoder: readonly string[];
  copiesSound: boolean;
}

export const encodingOf = (plan: Plan, video: VideoPlan, missed = false): Encoding => ({
  from: video.from,
  to: video.to,
  lengthMs: pictureMs(plan),
  limited: plan.limitBytes !== null,
  missed,
});

/** Whether the route takes one pass at first, and two once it has missed the size. */
export function gainsAPass(plan: Plan, { encoder }: Route): boolean {
  const takesTwo = (missed: boolean) =>
    !!plan.video && !!encoder?.twoPasses?.(encodingOf(plan, plan.video, missed));
  return takesTwo(true) && !takesTwo(false);
}

export function copyRoutes(plan: Plan): Route[] {
  const route = (copiesSound: boolean) => ({ name: null, encoder: null, decoder: [], copiesSound });
  return plan.audio?.mayCopy ? [route(true), route(false)] : [route(false)];
}

function encodeRoutes(plan: Plan, video: VideoPlan, encoders: readonly Encoder[]): Route[] {
  const { from, to } = video;
  const encoding = encodingOf(plan, video);
  const copiesSound = plan.audio?.mayCopy ?? false;
  return encoders
    .filter(encoder => encoder.codec === to.codec && (encoder.suits?.(encoding) ?? true))
    .flatMap((encoder, i) => {
      // An encoder may fail at one size alone, and a decoder with one codec.
      const name = `${encoders.indexOf(encoder)} ${encoder.name} ${plan.container} ${to.width}x${to.height}`;
      const plain = { name: encoder.hardware ? name : null, encoder, decoder: [], copiesSound };
      const decoder = i === 0 && encoder.decoder?.(from);
      const decoding = `${encoder.name} from ${from.codec} ${from.picture.pixelFormat}`;
      return decoder ? [{ ...plain, name: decoding, decoder }, plain] : [plain];
    });
}

/** Best first. The fastest work is none, so a copy leads where the plan allows one. */
export function routesFor(plan: Plan, encoders: readonly Encoder[]): Route[] {
  const { video } = plan;
  return [
    ...(!video || video.mayCopy ? copyRoutes(plan) : []),
    ...(video ? encodeRoutes(plan, video, encoders) : []),
  ];
}
