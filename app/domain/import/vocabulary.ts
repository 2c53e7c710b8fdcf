import {foldText} from '../textSearch';
import type {MarkStatus} from '../userData';

/** A role that is a status names a checkbox column, such as "Visited". */
export type ColumnRole =
  | 'country'
  | 'region'
  | 'city'
  | 'place'
  | 'name'
  | 'status'
  | 'year'
  | 'trip'
  | 'start'
  | 'end'
  | 'note'
  | 'kind'
  | 'refId'
  | 'tripId'
  | MarkStatus;

// Each value lists synonyms, separated by commas, in the app's 17 languages.
const STATUS_WORDS: Record<MarkStatus, string> = {
  been: `been, been to, been there, visited, have been, traveled, travelled, done, seen,
    visitado, visitados, visité, visités, besucht, gewesen, visitato, visitati, geweest, bezocht, odwiedzone,
    odwiedzony, byłem, byłam, был, была, посещено, посетил, був, була, відвідано, gittim, gezildi, ziyaret edildi,
    زرتها, تمت الزيارة, घूम चुके, देखा, dikunjungi, pernah, 訪問済み, 行った, 방문함, 방문, 가봄, 去过, 已去`,
  lived: `lived, lived in, lived there, living, resided, vivido, viví, vécu, habité, gelebt, gewohnt, vissuto,
    morei, gewoond, mieszkałem, mieszkałam, zamieszkane, жил, жила, жив, yaşadım, عشت فيها, रह चुके,
    pernah tinggal, 住んだ, 居住, 거주, 살았음, 住过`,
  want: `want, want to go, want to visit, to visit, wish, wishlist, wish list, bucket list, bucketlist, planned,
    plan, planning, to do, todo, someday, quiero, quiero ir, envie, à visiter, wunsch, wunschliste, wunschziel,
    geplant, da visitare, voglio, quero, quero ir, wil, verlanglijst, chcę, planowane, хочу, хочу поехать, istiyorum,
    أريد زيارتها, जाना है, ingin, 行きたい, 가고 싶음, 想去`,
};

const COLUMN_WORDS: Record<ColumnRole, string> = {
  ...STATUS_WORDS,
  country: `country, countries, nation, iso, iso2, iso3, país, países, pays, land, länder, paese, paesi, nazione,
    landen, kraj, kraje, państwo, страна, страны, країна, країни, ülke, ülkeler, الدولة, البلد, الدول, देश, negara, 国,
    国名, 국가, 나라, 国家`,
  region: `region, regions, state, states, province, prefecture, provincia, estado, état, stato, bundesland, regione,
    região, regio, provincie, województwo, регион, область, регіон, bölge, المنطقة, क्षेत्र, राज्य, wilayah, provinsi, 地域,
    都道府県, 지역, 地区, 省`,
  city: `city, cities, town, towns, ciudad, ciudades, ville, villes, stadt, städte, città, cidade, cidades, stad,
    steden, miasto, miasta, город, города, місто, міста, şehir, şehirler, المدينة, المدن, शहर, kota, 都市, 도시, 城市`,
  place: `place, places, destination, destinations, location, locations, where, lugar, lugares, destino, lieu, ort,
    orte, ziel, reiseziel, luogo, destinazione, plaats, bestemming, miejsce, место, місце, yer, المكان, स्थान, tempat,
    場所, 장소, 地点, 目的地`,
  name: `name, title, nombre, nom, titre, titel, nome, naam, nazwa, название, назва, ad, الاسم, नाम, nama, 名前, 이름, 名称`,
  status: `status, statut, statuts, situação, durum, статус, الحالة, स्थिति, ステータス, 状態, 상태, 状态`,
  year: `year, date, when, first visit, first visited, last visit, año, fecha, année, jahr, datum, anno, data, ano,
    jaar, rok, год, дата, рік, yıl, tarih, السنة, التاريخ, वर्ष, साल, तारीख, tahun, tanggal, 年, 日付, 연도, 날짜, 年份, 日期`,
  trip: `trip, trips, journey, holiday, vacation, viaje, voyage, reise, viaggio, viagem, reis, podróż, wyjazd,
    поездка, подорож, gezi, seyahat, الرحلة, यात्रा, perjalanan, 旅行, 여행`,
  start: `start, started, begin, from, arrival, departure, check in, inicio, desde, début, du, von, beginn, anfang, startdatum, inizio, dal, van,
    begindatum, początek, od, начало, початок, başlangıç, البداية, शुरुआत, mulai, 開始日, 시작일, 开始日期, 开始`,
  end: `end, ended, finish, to, until, return, check out, fin, hasta, au, bis, ende, enddatum, fine, al, fim, einde, tot,
    einddatum, koniec, do, конец, кінець, bitiş, النهاية, समाप्ति, selesai, 終了日, 종료일, 结束日期, 结束`,
  note: `note, notes, comment, comments, description, nota, notas, notiz, notizen, notitie, notatka, заметка,
    нотатка, not, ملاحظات, टिप्पणी, catatan, メモ, 메모, 备注`,
  kind: 'kind',
  refId: 'ref id',
  tripId: 'trip id',
};

const CHECKBOX_WORDS: Record<'checked' | 'unchecked', string> = {
  checked: `yes, y, true, 1, x, ✓, ✔, ✅, ☑, sí, oui, ja, wahr, vrai, sim, tak, да, так, evet, نعم, हाँ, ya, はい, 예, 是`,
  unchecked: `no, n, false, 0, ✗, ❌, ☐, not yet, not visited, never, non, nein, falsch, faux, não, nee, nie, нет,
    ні, hayır, لا, नहीं, tidak, いいえ, 아니요, 否`,
};

/** Words that leave a header's meaning unchanged, as in "Country name" and "Date of return". */
const HEADER_FILLER_PATTERN =
  /\b(name|names|code|date|of|the|my|visit|visited|first|iso|fecha|data|de|di|du|nom|nombre|nome)\b/g;

function createLookup<Key extends string>(
  wordsByKey: Record<Key, string>,
): Map<string, Key> {
  const entries = Object.entries(wordsByKey) as [Key, string][];
  return new Map(
    entries.flatMap(([key, words]) =>
      words.split(',').map(word => [foldText(word), key] as const),
    ),
  );
}

const statusesByWord = createLookup(STATUS_WORDS);
const columnRolesByWord = createLookup(COLUMN_WORDS);
const checkboxStatesByWord = createLookup(CHECKBOX_WORDS);

export function parseStatus(text: string): MarkStatus | undefined {
  return statusesByWord.get(foldText(text));
}

export function parseCheckbox(
  text: string,
): 'checked' | 'unchecked' | undefined {
  return checkboxStatesByWord.get(foldText(text));
}

export function parseColumnRole(header: string): ColumnRole | undefined {
  const words = foldText(
    header
      .replace(/\([^()]*\)/g, ' ')
      .replace(/([a-z])([A-Z])/g, '$1 $2')
      .replace(/[_?*#]/g, ' '),
  );
  return (
    columnRolesByWord.get(words) ??
    columnRolesByWord.get(words.replace(HEADER_FILLER_PATTERN, '').trim())
  );
}
