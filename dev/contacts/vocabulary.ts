// Parts from which invented contacts are assembled.

function splitWords(text: string): string[] {
  return text.trim().split(/\s+/);
}

export const CHINESE_SURNAMES = splitWords(`
  王 王 王 李 李 李 张 张 张 刘 刘 陈 陈 杨 杨 黄 赵 吴 周 徐 孙 马 朱 胡 郭 何 林 高 罗 郑 梁 谢
  宋 唐 许 韩 邓 冯 曹 彭 曾 肖 田 董 潘 袁 蔡 蒋 余 于 杜 叶 程 魏 苏 吕 丁 任 卢 姚 沈 钟 姜 崔
  谭 陆 范 汪 廖 石 金 韦 贾 夏 付 方 邹 熊 白 孟 秦 邱 侯 江 尹 薛 闫 段 雷 龙 黎 史 陶 贺 毛 郝
  顾 龚 邵 万 安 单 解 仇 区 查 乐 欧阳 司马 诸葛 上官 張 陳 黃 劉`);

export const CHINESE_GIVEN_CHARACTERS = splitWords(`
  伟 芳 娜 敏 静 丽 强 磊 军 洋 勇 艳 杰 娟 涛 明 超 秀 霞 平 刚 桂 英 华 建 文 玉 兰 红 志 海 晓
  春 梅 雪 婷 慧 佳 欣 怡 子 涵 宇 轩 浩 然 思 雨 梓 萱 一 诺 俊 博 嘉 琪 晨 阳 鹏 飞 辉 斌 凯 健
  峰 波 宁 颖 倩 璐 瑶 琳 丹 萍 玲 莉 蕾 薇 茜 乐 行 长 朝 露 山 东 国 庆 永 新 天 瑞 泽 睿 昊 航
  彤 悦 妍 诗 梦 若 亦 书 清 远 立 成 达 毅 恒 锐 楠 桐 岚 菲 晴 曦 珊 蓉 洁 媛 振 家 德 正 光 鑫`);

export const LATIN_GIVEN_NAMES = splitWords(`
  Aaron Abigail Adam Aisha Alex Alice Amara Amelia Andre Anne-Marie Arthur Beatrice Bianca Brian
  Caleb Camille Carlos Caroline Charlie Claire Daniel David Deepa Diego Dylan Eleanor Elena Eli
  Emily Emma Ethan Eva Fatima Felix Fiona François Gabriel George Grace Hannah Harper Hassan Henry
  Hugo Ian Ingrid Isaac Isabel Jack James Jasmine José Julia Kai Karen Kenji Kevin Laura Leo Liam
  Lily Lucas Łucja Marcus Maria Maya Michael Mina Nadia Naomi Nathan Nina Noah Olivia Omar Oscar
  Paige Patrick Priya Quinn Rachel Rafael Renée Robert Rosa Ryan Samuel Sara Sofia Søren Tessa Theo
  Thomas Uma Victor Vivian Wendy William Xavier Yasmin Yusuf Zara Zoë`);

export const LATIN_FAMILY_NAMES = splitWords(`
  Abbott Adams Alvarez Anderson Baker Bennett Brooks Brown Campbell Carter Castillo Clark Cohen
  Collins Cruz Davis Delgado Diaz Edwards Ellis Evans Fischer Fleming Foster García Gibson Gordon
  Gupta Hall Hansen Harris Hayes Hughes Ibrahim Ito Jackson Jensen Johnson Kaplan Keller Khan Kim
  Kowalski Larsen Lee Lewis Lindqvist López Marshall Martin Mena Miller Moreau Morgan Müller Murphy
  Nakamura Nelson Nguyen Novak O'Brien Olsen Ortiz Palmer Park Patel Peterson Quinlan Ramirez Reed
  Rivera Rossi Russell Sato Schmidt Shah Silva Singh Smith Sullivan Thompson Torres Turner Underwood
  Vargas Vaughn Walker Ward Watson Weber Whitfield Williams Wright Yates Young Zimmer`);

export const CHINESE_COMPANIES = splitWords(`
  远航物流 星河科技 青禾设计 云帆传媒 长青医药 厦门海川贸易 重庆山岚餐饮 明德教育 北辰建筑 知行咨询
  锦程旅行社 恒信律师事务所`);

export const LATIN_COMPANIES = [
  'Harbor Logistics',
  'Northwind Studio',
  'Atelier Nord',
  'Bluebird Health',
  'Cedar & Pine',
  'Lumen Analytics',
  'Fieldstone Legal',
  'Juniper Foods',
  'Redwood Dental',
  'Summit Robotics',
];

export const CHINESE_JOB_TITLES = splitWords('销售经理 工程师 设计师 财务总监 产品经理 采购主管');
export const LATIN_JOB_TITLES = ['Account Manager', 'Engineer', 'Designer', 'Director', 'Buyer'];

export const CHINESE_NICKNAMES = splitWords('老同学 房东 教练 表哥 班长 邻居');
export const LATIN_NICKNAMES = splitWords('Coach Doc Boss Landlord Neighbor Sunny');

export const CHINESE_CITIES = splitWords('北京 上海 深圳 广州 杭州 成都 武汉 南京');
export const CHINESE_STREETS = splitWords('人民路 中山路 建设大道 滨江路 学院路');
export const US_CITIES = ['San Francisco', 'Seattle', 'Chicago', 'Boston', 'Portland', 'Austin'];
export const US_STREETS = ['Maple Avenue', 'Pier Street', 'Lakeview Drive', 'Market Street'];

export const CHINESE_MOBILE_PREFIXES = splitWords('135 136 137 138 139 150 158 159 186 188');
export const US_AREA_CODES = splitWords('206 212 213 303 305 312 404 415 503 512 617 646 702 713');
