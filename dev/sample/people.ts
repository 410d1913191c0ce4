import { inTurn } from '../trading/Dice';

/** Names are `as written/in an address`, or one word where dropping accents gives the address. */
const ORIGINS = {
  GB: {
    phone: '+442079460',
    first: 'Oliver Amelia Harriet Callum Priya Imogen Tobias Niamh Marcus Eleanor Kwame',
    last: "Whitfield O'Brien Ashworth Okafor Pemberton Nair Lloyd-Hughes MacAllister Thornton",
  },
  DE: {
    phone: '+493023125',
    first: 'Jürgen Annika Matthias Sören Katrin',
    last: 'Müller Brandt Köhler Lindemann',
  },
  FR: {
    phone: '+33639980',
    first: 'Élodie François Anaïs Benoît Chloé',
    last: 'Lefèvre Marchand Béranger',
  },
  KZ: {
    phone: '+77000000',
    first: 'Дмитрий/dmitry Алексей/alexey Тимур/timur Руслан/ruslan',
    last: 'Соколов/sokolov Орлов/orlov Ахметов/akhmetov Лебедев/lebedev Воронин/voronin',
  },
  AE: {
    phone: '+971500000',
    first: 'خالد/khalid ليلى/layla عمر/omar مريم/maryam يوسف/yousef نورة/noura طارق/tariq',
    last: 'الحداد/alhaddad النجار/alnajjar الخطيب/alkhatib منصور/mansour الصباغ/alsabbagh',
  },
  IN: {
    phone: '+915550000',
    first: 'Arjun Meera Farhan Ananya Vikram Sana Rohan',
    last: 'Menon Qureshi Deshpande Iyer Chopra',
  },
  JP: {
    phone: '+819000000',
    first: '陽翔/haruto Yui 美咲/misaki Kenji 大輔/daisuke Naomi 葵/aoi Takumi',
    last: '高橋/takahashi Morita 中村/nakamura Fujii 小林/kobayashi Hayashi 石川/ishikawa Okada 松本/matsumoto Kondo',
  },
  CN: {
    phone: '+8610000000',
    first: '伟/wei 秀英/xiuying 子涵/zihan 静/jing',
    last: '王/wang 陈/chen 林/lin 赵/zhao 周/zhou',
  },
};
export type Origin = keyof typeof ORIGINS;

function nameAt(names: string, index: number) {
  const [written = '', latin = written] = inTurn(names.split(' '), index).split('/');
  return {
    written,
    plain: latin
      .normalize('NFD')
      .toLowerCase()
      .replace(/[^a-z]/g, ''),
  };
}

/** The nth invented person of a country. */
export function personOf(country: Origin, nth: number) {
  const origin = ORIGINS[country];
  // Each time the first names come round, the last names move on by one, so no pair recurs.
  const firstNames = origin.first.split(' ').length;
  const first = nameAt(origin.first, nth);
  const last = nameAt(origin.last, (nth % firstNames) + Math.floor(nth / firstNames));
  return {
    firstName: first.written,
    lastName: last.written,
    email: `${first.plain}.${last.plain}@example.com`,
    phone: `${origin.phone}${100 + nth * 7}`,
    country,
    idNumber: `${country}${4_100_000 + nth * 7919}`,
  };
}
