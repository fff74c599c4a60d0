import { fill, phrases } from '@shared/phrase';
import { conflict, notFound, type Refusal } from '../core/errors';
import type { CallRow } from './tables';

const texts = phrases({
  pending: {
    en: 'You already have a pending call request. Wait for our call, or withdraw it first.',
    mr: 'तुमची कॉलची एक विनंती आधीच प्रलंबित आहे. आमच्या कॉलची वाट पाहा, किंवा आधी ती मागे घ्या.',
    hi: 'आपका कॉल का एक अनुरोध पहले से लंबित है। हमारी कॉल का इंतज़ार करें, या पहले उसे वापस लें।',
  },
  noSuchRequest: {
    en: 'That request is not one of yours.',
    mr: 'ती विनंती तुमची नाही.',
    hi: 'वह अनुरोध आपका नहीं है।',
  },
  handled: {
    en: 'This call has already been handled.',
    mr: 'हा कॉल आधीच हाताळला गेला आहे.',
    hi: 'यह कॉल पहले ही निपटाई जा चुकी है।',
  },
  withdrawn: {
    en: 'The customer has withdrawn this call request.',
    mr: 'ग्राहकाने कॉलची ही विनंती मागे घेतली आहे.',
    hi: 'ग्राहक ने कॉल का यह अनुरोध वापस ले लिया है।',
  },
  claimed: {
    en: '{name} is already ringing this customer.',
    mr: '{name} या ग्राहकाला आधीच कॉल करत आहेत.',
    hi: '{name} इस ग्राहक को पहले से कॉल कर रहे हैं।',
  },
});

export const callPending = (): Refusal => conflict('call_pending', texts.pending);

export const noSuchRequest = (): Refusal => notFound(texts.noSuchRequest, 'requestId');

export const callEnded = ({ withdrawn }: Pick<CallRow, 'withdrawn'>): Refusal =>
  conflict('bad_transition', withdrawn ? texts.withdrawn : texts.handled);

export const claimedBy = (name: string): Refusal =>
  conflict('already_claimed', fill(texts.claimed, { name }));
