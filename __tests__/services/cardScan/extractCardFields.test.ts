import fc from 'fast-check';

import { getPrintedLines } from '../../../dev/cardScan/drawCardPhoto';
import { MORE_TUNING_CARDS } from '../../../dev/cardScan/moreTuningCards';
import { TUNING_CARDS } from '../../../dev/cardScan/tuningCards';
import { extractCardFields } from '../../../src/services/cardScan/extractCardFields';

/** A line is its text, or its text and height. The default height is that of small print. */
function extractFrom(...lines) {
  return extractCardFields(
    lines.map((line) =>
      Array.isArray(line) ? { text: line[0], height: line[1] } : { text: line, height: 20 },
    ),
  );
}

function extractLabeledPhones(...lines) {
  return extractFrom(...lines).phones.map(({ label, number }) => `${label} ${number}`);
}

describe('name', () => {
  test.each([
    ['spaced-out characters', '王   小   明', '王小明'],
    ['a title after it', '王涛 销售总监', '王涛'],
    ['a title after it with spaces everywhere', '张 明 高 级 工 程 师', '张明'],
    ['a title after it with no space', '李建国总经理', '李建国'],
    ['a title of an unlisted field after it', '李建国 风控经理', '李建国'],
    ['a title before it', '副总经理 黄丽', '黄丽'],
    ['a title after a bar', '赵敏 | 产品经理', '赵敏'],
    ['a label', '联系人：周杰', '周杰'],
    ['a compound surname', '欧阳娜娜 设计师', '欧阳娜娜'],
    ['traditional characters', '陳 志 偉 業務經理', '陳志偉'],
    ['a middle dot', '阿依古丽·买买提', '阿依古丽·买买提'],
    ['a Latin name beside it', '刘志强 David Liu', '刘志强'],
    ['a phone beside it', '王涛 138 0000 4321', '王涛'],
    ['capitals', "SEAN O'BRIEN-MCDONALD", "Sean O'Brien-McDonald"],
    ['letter-spaced capitals', 'A N N A   B E R G', 'Anna Berg'],
    ['degrees after a comma', 'Priya Raman, MD, PhD', 'Priya Raman'],
    ['a degree with no comma', 'Dr. Tomas Lind Ph.D.', 'Tomas Lind'],
    ['a generation', 'Robert Hale, Jr.', 'Robert Hale Jr.'],
    ['an English title after it', 'Ben Okafor Senior Sales Manager', 'Ben Okafor'],
    ['an English title after a dash', 'Ben Okafor – Founder', 'Ben Okafor'],
    ['particles', 'Miguel de la Cruz', 'Miguel de la Cruz'],
    ['accents', 'Chloé Dubois', 'Chloé Dubois'],
    ['pronouns', 'Alex Moreno (they/them)', 'Alex Moreno'],
    ['a field of work as its title', '王 明 销 售', '王明'],
    ['an English title before it', 'Sales Manager John Smith', 'John Smith'],
    ['a prefix with no space after it', 'Dr.Wang Lei', 'Wang Lei'],
    ['a German prefix', 'Dr. med. Jürgen Müller', 'Jürgen Müller'],
    ['a hyphenated particle', 'Ahmed el-Sayed', 'Ahmed el-Sayed'],
    ['an elided particle', "Paulo d'Angelo", "Paulo d'Angelo"],
    ['a patronymic', 'Siti Aminah binti Ahmad', 'Siti Aminah binti Ahmad'],
    ['a surname that spells a degree', 'Jack Ma', 'Jack Ma'],
  ])('is found with %s', (_, text, expectedName) => {
    expect(extractFrom([text, 40], 'Tel: 010-55550100').name).toBe(expectedName);
  });

  test('is not a larger brand that looks like a name', () => {
    const fields = extractFrom(
      ['Morgan Blake', 60],
      ['Ines Duarte', 30],
      'Buyer',
      'ines@morganblake.com',
    );

    expect(fields).toMatchObject({ name: 'Ines Duarte', company: 'Morgan Blake' });
  });

  test('is not a larger Chinese brand that starts with a surname', () => {
    const fields = extractFrom(['金石', 60], ['徐海燕', 30], '投资总监', 'xuhy@jinshi.cn');

    expect(fields).toMatchObject({ name: '徐海燕', company: '金石' });
  });

  test('is the line above the title, not a larger brand above that', () => {
    const fields = extractFrom(['Wells Fargo', 60], ['Anh Tran', 30], 'Personal Banker');

    expect(fields).toMatchObject({ name: 'Anh Tran', company: 'Wells Fargo' });
  });

  test('is joined from two lines of the same size', () => {
    expect(extractFrom(['EMMA', 44], ['WILLIAMS', 44], 'Designer').name).toBe('Emma Williams');
  });

  test('is one word when the email and a title confirm it', () => {
    expect(extractFrom(['Amy', 40], 'Sales Manager', 'amy@example.com').name).toBe('Amy');
  });

  test('is not a slogan', () => {
    expect(extractFrom(['Building Better Homes', 40], ['Tariq Aziz', 30]).name).toBe('Tariq Aziz');
  });

  test('is empty on the card of a business', () => {
    expect(extractFrom(['Harbor Logistics Inc.', 40], 'Tel 415-555-0142').name).toBe('');
  });
});

describe('company', () => {
  test.each([
    ['spaces between characters', ['上 海 远 航 物 流 有 限 公 司'], '上海远航物流有限公司'],
    ['Latin letters inside', ['上海ABC贸易有限公司'], '上海ABC贸易有限公司'],
    [
      'a translation beside it',
      ['蓝海电子有限公司 Lanhai Electronics Co., Ltd.'],
      '蓝海电子有限公司',
    ],
    ['a translation above it', ['Lanhai Electronics Co., Ltd.', '蓝海电子'], '蓝海电子'],
    ['brackets', ['华信软件（北京）有限公司'], '华信软件（北京）有限公司'],
    ['a department after it', ['华信软件有限公司 研发部'], '华信软件有限公司'],
    ['its legal form on the next line', ['深圳市蓝海电子', '有限公司'], '深圳市蓝海电子有限公司'],
    ['a slogan above it', ['诚信为本 客户至上', '恒达贸易'], '恒达贸易'],
    ['a bank account below it', ['恒达贸易', '开户行：中国银行广州分行'], '恒达贸易'],
    ['a label', ['单位：恒达贸易有限公司'], '恒达贸易有限公司'],
    ['a label word inside', ['天翼手机配件有限公司'], '天翼手机配件有限公司'],
    ['an address word inside', ['苏州工业园区1号精密有限公司'], '苏州工业园区1号精密有限公司'],
    ['the ending of a department', ['鑫源建材批发部'], '鑫源建材批发部'],
    ['a title that starts like a factory', ['山城配件厂', '副厂长'], '山城配件厂'],
    ['an address that names a centre', ['恒达贸易', '天河路8号环球中心'], '恒达贸易'],
  ])('is found on a Chinese card with %s', (_, lines, expectedCompany) => {
    expect(extractFrom(['王涛', 30], '经理', ...lines).company).toBe(expectedCompany);
  });

  test.each([
    ['a comma before its legal form', ['Acme Widgets, Inc.'], 'Acme Widgets, Inc.'],
    ['a title before it', ['Engineer at Kestrel Labs'], 'Kestrel Labs'],
    ['two lines', ['Northwind', 'Studio'], 'Northwind Studio'],
    ['only a domain to confirm it', ['Fresh ideas, every day', 'Lumora', 'lumora.io'], 'Lumora'],
    ['a label', ['Company: Blue Ocean'], 'Blue Ocean'],
    ['a label word inside', ['Bell Phone Systems Inc.'], 'Bell Phone Systems Inc.'],
    ['the name of the holder', ['Berg & Associates'], 'Berg & Associates'],
  ])('is found on an English card with %s', (_, lines, expectedCompany) => {
    expect(extractFrom(['Anna Berg', 30], 'Director', ...lines).company).toBe(expectedCompany);
  });

  test('is an unfamiliar name in small print below the title', () => {
    expect(extractFrom(['李雷', 40], '产品经理', '阿里巴巴').company).toBe('阿里巴巴');
  });

  test('is not the end of the title Attorney at Law', () => {
    expect(extractFrom(['Jane Roe', 30], 'Attorney at Law').company).toBe('');
  });

  test('is empty on a personal card', () => {
    expect(extractFrom(['Anna Berg', 40], 'Design Lead', 'Portland, Oregon').company).toBe('');
  });
});

describe('phones', () => {
  test.each([
    ['手机：１３８００００４３２１', ['mobile 13800004321']],
    ['手 机 ： 1 3 8 0 0 0 0 4 3 2 1', ['mobile 13800004321']],
    ['电话：138 0000 4321', ['mobile 138 0000 4321']],
    ['传 真 : 021 - 5555 0101', ['faxWork 021-5555 0101']],
    ['電話：02-2755-1234 傳真：02-2755-1235', ['work 02-2755-1234', 'faxWork 02-2755-1235']],
    ['T 212 555 0148 F 212 555 0149', ['work 212 555 0148', 'faxWork 212 555 0149']],
    ['415-555-0142 cell 415-555-0177 fax', ['mobile 415-555-0142', 'faxWork 415-555-0177']],
    ['415.555.0142 (m) | 415.555.0177 (o)', ['mobile 415.555.0142', 'work 415.555.0177']],
    ['Tel: 415-555-0142 (mobile)', ['mobile 415-555-0142']],
    ['Fax: 020-83551200 / 83551201', ['faxWork 020-83551200', 'faxWork 83551201']],
    ['Tel/Fax: 020-83551200', ['work 020-83551200']],
    ['138 0000 4321 139 0000 1122', ['mobile 138 0000 4321', 'mobile 139 0000 1122']],
    ['+86 138 0000 4321 +1 415 555 0142', ['mobile +86 138 0000 4321', 'work +1 415 555 0142']],
    ['+44 (0)20 7946 0321', ['work +44 (0)20 7946 0321']],
    ['(+86) 138-0000-4321', ['mobile (+86) 138-0000-4321']],
    ['1-415-555-0142', ['work 1-415-555-0142']],
    ['(603) 555-0164 ext. 212', ['work (603) 555-0164,212']],
    ['010-65881234 转 802', ['work 010-65881234,802']],
    ['0532-85761000-808', ['work 0532-85761000,808']],
    ['15801234567（微信同号）', ['mobile 15801234567']],
    ['San Francisco, CA 94107 415-555-0142', ['work 415-555-0142']],
    ['邮编：200120 电话：021-55550100', ['work 021-55550100']],
    ['QQ：284756193 手机：13800004321', ['mobile 13800004321']],
    ['Tel 415-555-O142', ['work 415-555-0142']],
    ['Tel 0711/278 01234', ['work 0711 278 01234']],
    ['Móvil +34 612 345 678', ['mobile +34 612 345 678']],
    ['0 713 555 0135 C 713 555 0136', ['work 713 555 0135', 'mobile 713 555 0136']],
    ['Tel 555-0142', ['work 555-0142']],
  ])('are read from %s', (line, expectedPhones) => {
    expect(extractLabeledPhones(line)).toEqual(expectedPhones);
  });

  test.each([
    '邮编：200120',
    'Phoenix, AZ 85004-2210',
    'Q Q：2847561930',
    '284756193@qq.com',
    '账号：1001 2345 6789',
    '6222 0236 0201 4455',
    '2024-03-18',
    '1998-2024',
    '统一社会信用代码：91310115MA1K3456XY',
    '91310115MA1K3456XY',
    '沪ICP备12345678号',
    'VAT No. GB 284 7561 93',
    'Company No. 08812345',
    'Tax ID: 12-3456789',
    'Suite 200 1455 Market Street',
    'Org.nr 556677-8899',
    'Serial 4455667788',
    'São Paulo - SP 01310-100',
    '1-2-3 Marunouchi, Chiyoda-ku, Tokyo 100-0005',
    'Tel 555-014',
    'Tel 1234567890123456',
  ])('do not include %s', (line) => {
    expect(extractLabeledPhones(line)).toEqual([]);
  });

  test('take a label from the line above', () => {
    expect(extractLabeledPhones('Fax', '415-555-0177')).toEqual(['faxWork 415-555-0177']);
  });

  test('list a repeated number once', () => {
    expect(extractLabeledPhones('手机 13800004321', 'Mobile 138 0000 4321')).toHaveLength(1);
  });
});

describe('emails', () => {
  test.each([
    ['邮箱：WangTao@Example.cn', ['wangtao@example.cn']],
    ['ｗａｎｇ＠ｅｘａｍｐｌｅ．ｃｏｍ', ['wang@example.com']],
    ['E-mail: wang . tao @ example . com . cn', ['wang.tao@example.com.cn']],
    ['E. anna@example. com', ['anna@example.com']],
    ['Email.anna@example.com', ['anna@example.com']],
    ['E-mail-anna@example.com', ['anna@example.com']],
    ['email.anna@example.com', ['email.anna@example.com']],
    ['anna _ berg@example.com', ['anna_berg@example.com']],
    ['anna@example,com', ['anna@example.com']],
    ['anna@example.com www.example.com', ['anna@example.com']],
    ['Tel. 415.555.0142 anna@example.com', ['anna@example.com']],
    ['a@example.com / b@example.org', ['a@example.com', 'b@example.org']],
    ['Follow us @example', []],
  ])('are read from %s', (line, expectedEmails) => {
    expect(extractFrom(line).emails).toEqual(expectedEmails);
  });
});

test.each([...TUNING_CARDS, ...MORE_TUNING_CARDS].map((card) => [card.expected.name, card]))(
  'the name, company and emails of the sample card of %s are found',
  (_, card) => {
    const { name, company, emails } = card.expected;

    expect(extractCardFields(getPrintedLines(card))).toMatchObject({ name, company, emails });
  },
);

test('a ruled line of underscores is ignored', () => {
  expect(extractFrom('Anna Berg', '_'.repeat(80))).toMatchObject({
    name: 'Anna Berg',
    company: '',
  });
});

test('no lines give empty fields', () => {
  expect(extractCardFields([])).toEqual({ name: '', phones: [], emails: [], company: '' });
});

test('any text gives only phones of 7 to 15 digits', () => {
  const text = fc.stringOf(fc.constantFrom(...'0123456789 -+().@/:xT王电话'), { maxLength: 60 });
  const lines = fc.array(fc.record({ text, height: fc.nat(80) }), { maxLength: 6 });

  fc.assert(
    fc.property(lines, (generatedLines) => {
      for (const { number } of extractCardFields(generatedLines).phones) {
        expect(number.split(',')[0].replace(/\D/g, '')).toMatch(/^\d{7,15}$/);
      }
    }),
    { seed: 1, numRuns: 300 },
  );
});
