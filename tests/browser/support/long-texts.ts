const repeatTo = (length: number, words: string) => words.repeat(length).slice(0, length).trim();

/** What users may type, at about the longest that the rules allow. */
export const LONG = {
  name: repeatTo(80, 'Venkatanarasimha Rajuvaripeta श्रीनिवास देशपांडे-कुलकर्णी '),
  make: repeatTo(60, 'Royal Enfield Motors of India '),
  model: repeatTo(60, 'Continental GT 650 Twin Chrome '),
  plate: 'T1223MH0123ABCD',
  description: repeatTo(500, 'मागचा टायर पंक्चर झाला आहे and the engine stalls whenever it rains. '),
  address: repeatTo(300, 'Survey 128, Chhatrapati Shivaji Maharaj Road, शिवाजीनगर, Pune 411005, '),
  landmark: repeatTo(120, 'https://maps.example.com/place/opposite_the_petrol_pump_near_the_flyover '),
  topic: repeatTo(120, 'The mechanic said that the clutch plates must be replaced soon, '),
};
