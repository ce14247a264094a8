/**
 * Traditional and simplified pairs, limited to the characters of surnames and words whose reading
 * depends on context. The reading tables hold simplified forms only.
 */
const CHARACTER_PAIRS =
  '單单 區区 樂乐 樸朴 蓋盖 繆缪 員员 種种 諶谌 賁贲 祕秘 闞阚 車车 長长 孫孙 萬万 遲迟 臺台 歐欧 ' +
  '陽阳 馬马 諸诸 聞闻 東东 連连 軒轩 轅辕 鍾钟 鐘钟 離离 鮮鲜 閭闾 顓颛 門门 慶庆 銀银 廈厦 會会 ' +
  '計计 師师 總总 農农 業业 廠厂 處处 隊队 組组 團团 縣县 鄉乡 鎮镇 書书 傳传 調调 劑剂 節节 協协 ' +
  '畫画 記记 參参 華华 國国 電电 藥药 錶表 當当 舖铺 鋪铺 貨货 櫃柜 財财 務务 發发 開开 學学 園园 ' +
  '聲声 絃弦 響响 場场 館馆 號号 頭头 陸陆 廣广 灣湾 興兴 遠远 寶宝 鋼钢 彈弹 覺觉 親亲 還还 給给 ' +
  '數数 據据 設设 備备 飯饭 麵面 軍军 營营 級级 機机 醫医 廳厅 廚厨 護护 職职 複复 復复 啟启 來来';

const SIMPLIFIED_BY_TRADITIONAL = new Map(
  CHARACTER_PAIRS.split(' ').map((pair) => [pair.charAt(0), pair.charAt(1)]),
);

/** Replaces the traditional characters that affect a reading. The length does not change. */
export function toSimplified(text: string): string {
  let simplified = '';
  for (let index = 0; index < text.length; index++) {
    const character = text.charAt(index);
    simplified += SIMPLIFIED_BY_TRADITIONAL.get(character) ?? character;
  }
  return simplified;
}
