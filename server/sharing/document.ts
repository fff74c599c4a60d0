import { createHash } from 'node:crypto';
import { landColors } from '@shared/map/tiles';
import { say, type Language } from '@shared/phrase';
import type { Download } from '../core/http/handlers';
import { markup, type Html } from './html';
import { texts } from './texts';

const REFRESH_S = 10;

const style = markup`
:root{color-scheme:light dark;--place:#0B60EB;--mechanic:#FF6A00;--page:#FAFAFA;--card:#FFF;--text:#1A1A1A;--muted:#69707E;--line:#E5E7EB;--tint:#EEF5FF;--ink:#0B60EB;--land:${landColors.light}}
@media(prefers-color-scheme:dark){:root{--page:#111315;--card:#1C1F22;--text:#E5E7EB;--muted:#B4B9C1;--line:#303338;--tint:#243043;--ink:#5E98F8;--land:${landColors.dark}}}
body{margin:0;background:var(--page);color:var(--text);font:1rem/1.5 system-ui,sans-serif;overflow-wrap:anywhere}
main{display:grid;gap:12px;max-width:420px;margin:auto;padding:16px}
h1,h2,p,dl,dd,ol{margin:0}h1{font-size:1.25rem}h2{font-size:1.1rem;color:var(--ink)}b{font-size:1.25rem}
section,dl,ol,.map{border:1px solid var(--line);border-radius:18px;background:var(--card);padding:16px}
section{background:var(--tint)}dt,small,time{color:var(--muted);font-size:.85rem}dd+dt{margin-top:8px}
li{display:flex;justify-content:space-between;align-items:baseline;gap:12px}li:last-child{font-weight:700}
.map{position:relative;height:240px;padding:0;overflow:hidden;background:var(--land)}
.map img,.map span{position:absolute;left:50%;top:50%}
.map span{transform:translate(-50%,-50%);width:16px;height:16px;border:3px solid #FFF;border-radius:50%;background:var(--place)}
.map .mechanic{background:var(--mechanic)}.map .stale{opacity:.5}
dt::before{content:'● ';color:var(--dot,var(--muted))}`;

// A failed fetch leaves the last state in view, with its time. A 404 is shown, and is the last.
const script = `(function poll(){setTimeout(async()=>{
try{const reply=await fetch(location.href,{signal:AbortSignal.timeout(15000)});
if(reply.ok||reply.status==404)document.querySelector('main').innerHTML=new DOMParser().parseFromString(await reply.text(),'text/html').querySelector('main').innerHTML;
if(reply.status==404)return}catch{}
poll()},${REFRESH_S * 1000})})()`;

const headers = {
  'Content-Security-Policy': [
    "default-src 'none'",
    `script-src 'sha256-${createHash('sha256').update(script).digest('base64')}'`,
    "style-src 'unsafe-inline'",
    "img-src 'self'",
    "connect-src 'self'",
    "base-uri 'none'",
    "frame-ancestors 'none'",
  ].join('; '),
  // The address is the secret.
  'Referrer-Policy': 'no-referrer',
  'X-Robots-Tag': 'noindex',
};

/** A whole page of a few kilobytes. With status 200 it fetches itself again every few seconds. */
export function documentOf(language: Language, status: 200 | 404, content: Html): Download {
  const refreshing = markup`<noscript><meta http-equiv="refresh" content="${REFRESH_S}"></noscript><script>${{ markup: script }}</script>`;
  const page = markup`<!doctype html><html lang="${language}"><head><meta charset="utf-8">
<meta name="viewport" content="width=device-width,initial-scale=1"><title>${say(language, texts.title)}</title>
<style>${style}</style>${status === 200 && refreshing}</head><body><main>${content}</main></body></html>`;
  return { status, type: 'text/html; charset=utf-8', body: page.markup, headers };
}
