import { toMinorUnits } from '@waypurse/core/money/amount';
import { getCurrency } from '@waypurse/core/money/currencies';
import { getScriptForCurrency } from '@waypurse/core/receipts/script';
import { describe, expect, it } from 'vitest';

import { JUNE_TRIP, parseRows } from './fixtures';

/** Item, subtotal, discount, tax, tip, total, cash and change. */
const AMOUNTS = [700, 700, 100, 60, 50, 710, 900, 190];

describe('summary keywords', () => {
  it.each([
    ['English', 'GBP', 'Lobster,Subtotal,Discount,VAT,Gratuity,Amount due,Cash,Change'],
    ['German', 'EUR', 'Spätzle,Zwischensumme,Rabatt,MwSt,Trinkgeld,Summe,Bar,Rückgeld'],
    ['Dutch', 'EUR', 'Stamppot,Subtotaal,Korting,BTW,Fooi,Totaal,Contant,Wisselgeld'],
    ['Swedish', 'SEK', 'Köttbullar,Delsumma,Rabatt,Moms,Dricks,Att betala,Kontant,Växel'],
    ['French', 'EUR', 'Huîtres,Sous-total,Remise,TVA,Pourboire,Net à payer,Espèces,Rendu'],
    ['Spanish', 'MXN', 'Mole,Subtotal,Descuento,I.V.A.,Propina,Importe,Efectivo,Cambio'],
    ['Portuguese', 'BRL', 'Moqueca,Subtotal,Desconto,Imposto,Gorjeta,Valor a pagar,Dinheiro,Troco'],
    ['Italian', 'EUR', 'Pesto,Subtotale,Sconto,IVA,Servizio,Totale complessivo,Contanti,Resto'],
    ['Polish', 'PLN', 'Pierogi,Podsuma,Rabat,PTU,Napiwek,Do zapłaty,Gotówka,Reszta'],
    ['Czech', 'CZK', 'Guláš,Mezisoučet,Sleva,DPH,Spropitné,Celkem,Hotovost,Vráceno'],
    ['Hungarian', 'HUF', 'Lángos,Részösszeg,Kedvezmény,ÁFA,Szervizdíj,Összesen,Készpénz,Visszajáró'],
    ['Greek', 'EUR', 'ΣΑΛΑΤΑ,ΜΕΡΙΚΟ ΣΥΝΟΛΟ,ΕΚΠΤΩΣΗ,ΦΠΑ,ΦΙΛΟΔΩΡΗΜΑ,ΣΥΝΟΛΟ,ΜΕΤΡΗΤΑ,ΡΕΣΤΑ'],
    ['Russian', 'RUB', 'Борщ,Подытог,Скидка,НДС,Чаевые,ИТОГО,Наличными,Сдача'],
    ['Turkish', 'TRY', 'Köfte,ARA TOPLAM,İNDİRİM,KDV,BAHŞİŞ,TOPLAM,NAKİT,PARA ÜSTÜ'],
    ['Japanese', 'JPY', 'うどん,小計,値引,消費税,サービス料,合 計,お預り,お釣り'],
    ['Chinese', 'CNY', '饺子,小计,优惠,税额,服务费,合计,现金,找零'],
    ['Korean', 'KRW', '김밥,소계,할인,부가세,봉사료,합 계,현금,거스름돈'],
    ['Thai', 'THB', 'ผัดไทย,รวมย่อย,ส่วนลด,ภาษี,ค่าบริการ,รวมทั้งสิ้น,เงินสด,เงินทอน'],
    ['Vietnamese', 'VND', 'Phở bò,Tạm tính,Giảm giá,Thuế,Phí dịch vụ,Tổng cộng,Tiền mặt,Tiền thừa'],
    ['Indonesian', 'IDR', 'Rendang,Subtotal,Diskon,Pajak,Layanan,Jumlah,Tunai,Kembali'],
    ['Hindi', 'INR', 'थाली,उप योग,छूट,जीएसटी,सेवा शुल्क,कुल,नकद,वापसी'],
  ])('reads a receipt in %s', (_, currency, labelList) => {
    const labels = labelList.split(',');
    const fraction = getCurrency(currency).hasWholePrices ? '' : '.00';
    const rows = labels.map((label, index) => `${label}|${AMOUNTS[index]}${fraction}`);

    expect(parseRows(rows, currency)).toMatchObject({
      total: toMinorUnits('710', currency),
      items: [
        { label: labels[0], amount: toMinorUnits('700', currency) },
        { label: labels[2], amount: toMinorUnits('-100', currency) },
      ],
      uncertain: ['merchant', 'date'],
    });
  });
});

describe('regional layouts', () => {
  it.each<[string, string, string[], object]>([
    [
      'Japan',
      'JPY',
      [
        'みなと食堂',
        '東京都港区海岸1-2-3',
        '電話 03-5550-0142',
        '2026年6月4日(木) 12:30',
        'レジ 12',
        'おにぎり|150軽',
        '天丼|¥1,080',
        '小計|¥1,230',
        '(10%対象|¥1,080)',
        '(内消費税等|¥109)',
        '合計 2点|¥1,230',
        'お預り|¥2,000',
        'お釣|¥770',
      ],
      { merchant: 'みなと食堂', total: 1230, items: [{ amount: 150 }, { amount: 1080 }] },
    ],
    [
      'Korea',
      'KRW',
      [
        '[영수증]',
        '바다식당',
        '2026-06-04 19:02',
        '상품명|단가|수량|금액',
        '비빔밥|9,000|2|18,000',
        '맥주|4,000|1|4,000',
        '과세물품가액|20,000',
        '부 가 세|2,000',
        '합계금액|22,000',
        '신용카드|22,000',
      ],
      { merchant: '바다식당', total: 22000, items: [{ amount: 18000 }, { amount: 4000 }] },
    ],
    [
      'Italy',
      'EUR',
      [
        'Osteria del Faro',
        'Via del Molo 4',
        'DOCUMENTO COMMERCIALE',
        'Coperto|10,00%|2,00',
        'Primo|10,00%|9,00',
        'TOTALE COMPLESSIVO|11,00',
        'di cui IVA|1,00',
        'Pagamento contante|20,00',
        'Resto|9,00',
        'Importo pagato|11,00',
        '04-06-2026 20:15',
      ],
      { merchant: 'Osteria del Faro', total: 1100, items: [{ label: 'Coperto' }, { label: 'Primo' }] },
    ],
    [
      'Poland',
      'PLN',
      [
        'Sklep Pod Lipą',
        '2026-06-04',
        'PARAGON FISKALNY',
        'Woda 2 x2,50 5,00A',
        'Chleb 1 x7,30 7,30A',
        'SPRZEDAŻ OPODATKOWANA A|12,30',
        'PTU A 23,00 %|2,30',
        'SUMA PTU|2,30',
        'SUMA PLN|12,30',
      ],
      { merchant: 'Sklep Pod Lipą', total: 1230, items: [{ amount: 500 }, { amount: 730 }] },
    ],
    [
      'the United States',
      'USD',
      [
        'Pine Ridge Diner',
        '(555) 010-0142',
        '6/4/26 8:12 AM',
        '2 Pancakes|$18.00',
        'Refill|.99',
        'Subtotal|$18.99',
        'State Sales Tax|$1.52',
        'Total|$20.51',
        'Suggested tip',
        '20% (Tip $3.80 Total $24.31)',
      ],
      { merchant: 'Pine Ridge Diner', total: 2051, items: [{ amount: 1800 }, { amount: 99 }] },
    ],
  ])('reads a receipt from %s', (_, currency, rows, expected) => {
    expect(parseRows(rows, currency, JUNE_TRIP)).toMatchObject({
      ...expected,
      currency,
      date: '2026-06-04',
      uncertain: [],
    });
  });
});

describe('getScriptForCurrency', () => {
  it.each([
    ['JPY', 'japanese'],
    ['TWD', 'chinese'],
    ['KRW', 'korean'],
    ['INR', 'devanagari'],
    ['THB', 'latin'],
  ])('maps %s to %s', (currency, expected) => {
    expect(getScriptForCurrency(currency)).toBe(expected);
  });
});
