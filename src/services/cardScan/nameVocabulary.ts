import { createContact } from '../contacts/contact';
import { tokenizeName } from '../names/tokenizeName';
import { createAlternation, splitWords } from './cardText';

/** The surnames of most Chinese speakers, in simplified and then traditional characters. */
const COMMON_SURNAMES =
  '王李张刘陈杨黄赵吴周徐孙马朱胡郭何林罗高郑梁谢宋唐许韩邓冯曹彭曾肖田董潘袁蔡蒋余于杜叶程魏苏吕丁' +
  '任卢姚沈钟姜崔谭陆范汪廖石金韦贾夏付方邹熊白孟秦邱侯江尹薛闫段雷龙黎史陶贺毛郝顾龚邵万覃武钱戴严' +
  '欧莫孔向常汤康易乔赖文施洪辛柯庄温萧傅詹游简翁' +
  '張劉陳楊黃趙吳孫馬羅鄭謝許韓鄧馮蔣葉蘇呂盧鍾譚陸韋賈鄒龍賀顧龔萬錢嚴歐湯喬賴莊溫蕭簡';

const OTHER_SURNAMES =
  '安柏包鲍毕边卞卜岑柴昌车成池迟储褚丛单党刁狄窦樊房费丰封符伏甘葛耿宫巩苟古谷关管桂国海杭和花华霍' +
  '吉纪季冀简焦解靳荆景鞠匡邝蓝兰郎劳乐冷厉连练廉凌柳娄楼鲁路栾骆麦满梅米苗闵明缪牟穆倪聂宁牛农区庞' +
  '裴皮平蒲朴戚齐祁强丘仇裘曲屈瞿全冉饶荣容阮芮桑沙商尚佘申盛师时舒司隋谈滕童佟涂屠卫闻邬巫伍席项' +
  '邢幸胥宣颜阎晏燕阳殷应尤俞虞郁喻岳云臧查翟展章甄祝卓宗祖左艾敖代官晋居柴奚辜' +
  '鮑畢單費關華紀鄺藍蘭勞樂連練婁魯駱麥閔繆聶寧區龐齊饒榮衛聞鄔項顏閻應';

const COMMON_GIVEN_NAMES = new Set(
  splitWords(`
    aaron adam alan alex alexander alice alicia amanda amy ana andrea andrew andy angela ann anna anne
    anthony ashley barbara ben benjamin bill bob brian bruce carlos carol catherine charles charlotte
    chris christina christine christopher cindy claire dan daniel david deborah diana donna edward
    elena elizabeth emily emma eric eva frank gary george grace greg hannah harry helen henry ian jack
    jacob james jane janet jason jean jeff jennifer jenny jessica jim joe john jonathan jose joseph
    joshua juan julia julie justin karen kate katherine kelly ken kenneth kevin laura lauren leo lily
    linda lisa lucy luis maria marie mark martin mary matt matthew megan melissa michael michelle mike
    mohammed nancy natalie nathan nicholas nick nicole oliver olivia patricia patrick paul peter philip
    rachel rebecca richard robert ryan sam samantha samuel sandra sara sarah scott sean simon sophia
    sophie stephanie stephen steve steven susan thomas tim timothy tom tony victor victoria william`),
);

export const NAME_PARTICLE = createAlternation(
  'van von de der den del della di da dos du la le bin binti bint ibn al el ter ten',
);
export const NAME_PREFIX = createAlternation('Dr Mr Mrs Ms Miss Prof Sir Rev med Dipl\\.-Ing');
export const GENERATION_SUFFIX = createAlternation('Jr Sr II III IV');
/** Matched with its case, so that the surnames Ma and Do are not taken for degrees. */
export const CREDENTIAL = createAlternation(`
  Ph\\.?\\s?D PHD M\\.?D MBA M\\.B\\.A CPA CFA CFP PMP Esq ESQ J\\.?D D\\.?D\\.?S DMD DVM RN P\\.?E
  AIA MSc BSc M\\.S M\\.A LLM LL\\.M MPH LCSW FRCS ACCA`);

/** Returns the first one or two characters of a Chinese name: 王 of 王涛, 欧阳 of 欧阳明. */
export function getSurname(name: string): string {
  const { tokens } = tokenizeName(createContact({ givenName: name }));
  const isCompound =
    name.length > 2 && tokens[0]?.part === 'family' && tokens[1]?.part === 'family';
  return name.slice(0, isCompound ? 2 : 1);
}

export function getSurnameFrequency(name: string): 'common' | 'rare' | 'unknown' {
  const surname = getSurname(name);
  if (surname.length === 2 || COMMON_SURNAMES.includes(surname)) return 'common';
  return OTHER_SURNAMES.includes(surname) ? 'rare' : 'unknown';
}

export function isCommonGivenName(word: string): boolean {
  return COMMON_GIVEN_NAMES.has(word.toLowerCase());
}
