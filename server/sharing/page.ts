import type { RequestDetail } from '@shared/api/requests';
import { fitCamera, toPixel, type Pixel } from '@shared/map/projection';
import { STREETS_CREDIT, TILE_PX, tilesInView, tileUrl } from '@shared/map/tiles';
import { say, type Language } from '@shared/phrase';
import { isStale } from '@shared/rules/fix';
import { givenName } from '@shared/rules/profile';
import { categoryNames, statusNames } from '@shared/texts/request';
import { formatTime } from '@shared/texts/time';
import { describeEta, progressNames } from '@shared/texts/tracking';
import type { Download } from '../core/http/handlers';
import { documentOf } from './document';
import { markup, type Html } from './html';
import { texts } from './texts';

const NARROWEST_MAP = { width: 288, height: 240 };
const WIDEST_MAP = { width: 420, height: 240 };

/** A typed address may hold a number to ring. A PIN code, with six digits, stays. */
const withoutPhones = (text: string): string => text.replace(/\+?\p{Nd}(?:[\s-]?\p{Nd}){9,}/gu, '…');

/** Everything is placed from the map's middle, so that it holds at any width. */
function mapOf(language: Language, request: RequestDetail, now: number): Html {
  const { position } = request;
  const camera = fitCamera(position ? [request, position] : [request], NARROWEST_MAP);
  const middle = toPixel(camera.centre, camera.zoom);
  const placed = ({ x, y }: Pixel): string =>
    `margin:${Math.round(y - middle.y)}px 0 0 ${Math.round(x - middle.x)}px`;
  const tiles = tilesInView(camera, WIDEST_MAP, camera.zoom).map(
    (
      tile,
    ) => markup`<picture><source media="(prefers-color-scheme:dark)" srcset="${tileUrl(tile, 'dark', '')}">
<img alt="" src="${tileUrl(tile, 'light', '')}" width="${TILE_PX}" height="${TILE_PX}" style="${placed({ x: tile.x * TILE_PX, y: tile.y * TILE_PX })}"></picture>`,
  );
  const mechanic =
    position &&
    markup`<span class="mechanic${isStale(Date.parse(position.at), now) && ' stale'}" style="${placed(toPixel(position, camera.zoom))}"></span>`;
  return markup`<div class="map" role="img" aria-label="${say(language, texts.map)}">${tiles}
<span style="${placed(toPixel(request, camera.zoom))}"></span>${mechanic}</div>`;
}

function statusOf(
  language: Language,
  { status, position, etaMin, etaSource }: RequestDetail,
  now: number,
): Html {
  const arrival =
    status === 'en_route' && describeEta(language, position && { at: position.at, etaMin, etaSource }, now);
  return markup`<section><h2>${say(language, progressNames[status])}</h2>${arrival && markup`<b>${arrival.eta}</b><p>${arrival.note}</p>`}</section>`;
}

/**
 * A link may be forwarded, so the page leaves out the job's reference, which proves a mechanic's identity, the
 * plate, and the description and landmark, where people write phone numbers.
 */
export function trackingPage(language: Language, request: RequestDetail, now: number): Download {
  const { customer, mechanic, vehicle, category, address, events } = request;
  const mechanicName = mechanic?.verified
    ? say(language, texts.verified, { name: mechanic.name })
    : mechanic?.name;
  const steps = events.map(
    ({ status, at }) =>
      markup`<li>${say(language, statusNames[status])} <time>${formatTime(language, Date.parse(at))}</time></li>`,
  );
  const content = markup`<h1>${say(language, texts.helpFor, { name: givenName(customer?.name ?? '') })}</h1>
${statusOf(language, request, now)}${mapOf(language, request, now)}
<dl><dt style="--dot:var(--place)">${say(language, texts.place)}</dt><dd>${withoutPhones(address)}</dd>
${mechanicName && markup`<dt style="--dot:var(--mechanic)">${say(language, texts.mechanic)}</dt><dd>${mechanicName}</dd>`}
<dt>${say(language, texts.vehicle)}</dt><dd>${vehicle.make} ${vehicle.model} · ${say(language, categoryNames[category])}</dd></dl>
<ol>${steps}</ol><small>${say(language, texts.asOf, { time: formatTime(language, now) })} ${STREETS_CREDIT}</small>`;
  return documentOf(language, 200, content);
}

/** The same for a link that has ended, was revoked or never was, so that it tells a guesser nothing. */
export const endedPage = (language: Language): Download =>
  documentOf(
    language,
    404,
    markup`<h1>${say(language, texts.ended)}</h1><p>${say(language, texts.endedWhy)}</p>`,
  );
