import { createAlternation, createKeywordPattern, HAN } from './cardText';

/** Chinese words are listed in both simplified and traditional characters where they differ. */
const HAN_ROLES = `
  经理 經理 总监 總監 总裁 總裁 董事长 董事長 董事 主席 主任 主管 专员 專員 助理 顾问 顧問 代表 秘书
  秘書 合伙人 合夥人 创始人 創始人 創辦人 负责人 負責人 主理人 经纪人 經紀人 制片人 代理人 工程师 工程師
  设计师 設計師 律师 律師 医师 醫師 医生 醫生 会计师 會計師 建筑师 建築師 分析师 架构师 摄影师 攝影師
  咨询师 规划师 讲师 講師 老师 老師 教授 教练 研究员 研究員 业务员 博士 硕士 碩士 导师 院长 院長 校长
  校長 所长 厂长 廠長 店长 店長 部长 部長 处长 處長 科长 課長 局长 行长 会长 會長 社长 组长 执行官
  技术官 财务官 运营官 執行長 協理 襄理 副理 副总 总助 编辑 編輯 记者 記者 主编 主厨 书记 書記 会计 會計 先生 女士 小姐`;

/** Words that can precede a role in a title, and so show where a name before it ends. */
const HAN_ROLE_MODIFIERS = `
  总 總 副 高级 高級 资深 資深 首席 执行 執行 常务 联合 聯合 区域 區域 大区 华东 华南 华北 华中 西南
  销售 銷售 市场 市場 营销 行銷 产品 產品 项目 專案 技术 技術 研发 研發 运营 營運 财务 財務 人力 人事
  行政 客户 客戶 大客户 业务 業務 商务 商務 采购 採購 设计 設計 创意 創意 艺术 品牌 渠道 招商 投资
  投資 理财 置业 软件 硬件 主治 注册 执业 专职 外贸 海外 国际 國際 生产 质量 工程 售后 课程 室内`;

const LATIN_ROLES = `
  manager director president ceo cto cfo coo cmo cio vp svp evp founder co-founder cofounder owner
  partner principal chairman chairwoman chair officer executive engineer developer designer architect
  consultant analyst specialist coordinator assistant associate representative advisor adviser agent
  broker realtor attorney lawyer solicitor barrister counsel accountant professor lecturer researcher
  scientist physician surgeon dentist therapist nurse editor writer producer photographer chef lead
  head supervisor administrator strategist planner recruiter instructor coach trainer technician
  buyer secretary treasurer curator stylist artist illustrator veterinarian pharmacist proprietor
  programmer banker teacher translator interpreter electrician plumber mechanic paralegal auditor
  controller intern [a-z]+ologist`;

const LATIN_ROLE_MODIFIERS = `
  senior sr junior chief general managing regional vice sales marketing product project program
  account business creative art technical software operations finance financial hr customer staff
  founding graphic research key purchasing`;

export const HAN_ROLE = createAlternation(HAN_ROLES);
export const HAN_TITLE_START = createAlternation(HAN_ROLES + HAN_ROLE_MODIFIERS);
export const LATIN_TITLE_START = createAlternation(LATIN_ROLES + LATIN_ROLE_MODIFIERS);

export const HAN_LEGAL_FORM = createAlternation('公司 事务所 事務所 合伙企业 合作社 株式会社');
export const LATIN_LEGAL_FORM = createAlternation(`
  inc incorporated llc llp pllc ltd limited corp corporation co company gmbh ag plc pty pte bhd
  jsc k\\.k s\\.p\\.a s\\.a b\\.v p\\.c l\\.l\\.c srl sarl`);

export const HAN_ORGANIZATION = createAlternation(`
  集团 集團 银行 銀行 分行 支行 大学 大學 学院 學院 学校 學校 中学 小学 医院 醫院 诊所 診所 研究院 研究所
  设计院 中心 协会 協會 商会 基金会 委员会 工作室 出版社 旅行社 商行 酒店 饭店 飯店 餐厅 餐廳 批发部 经营部
  经销部 门市部 [厂廠](?![长長]) 局$`);

const HAN_INDUSTRIES = `
  科技 技术 技術 电子 電子 网络 網絡 信息 資訊 软件 智能 数据 物流 贸易 貿易 实业 實業 控股 资本 資本
  投资 证券 證券 保险 保險 地产 地產 置业 建筑 建設 装饰 设计 設計 传媒 傳媒 文化 广告 廣告 教育 咨询
  医疗 医药 生物 能源 机械 汽车 食品 餐饮 咖啡 茶业 茶庄 烘焙 摄影 影像 花艺 家居 服饰 健身 口腔 旅游`;

const LATIN_ORGANIZATIONS = `
  group holdings partners associates studios? labs? laboratories university college institute school
  academy hospital clinic bank foundation association agency center centre museum hotel restaurant
  technology technologies tech systems solutions services software consulting logistics industries
  international enterprises ventures capital investments insurance realty properties estate media
  design designs architects engineering construction electronics trading manufacturing motors energy
  health healthcare medical dental law legal bakery cafe coffee roasters brewing kitchen foods fitness
  photography press publishing gallery interiors plumbing landscaping analytics robotics networks
  communications pharmaceuticals biotech travel salon supply works workshop sons brothers traders`;

const ROLE_PATTERN = createKeywordPattern(HAN_ROLES, LATIN_ROLES);
const LEGAL_FORM_PATTERN = new RegExp(
  `${HAN_LEGAL_FORM}|[\\s,.]${LATIN_LEGAL_FORM}(?:[.,]|$| \\(| [${HAN}])`,
  'i',
);
const FINAL_LEGAL_FORM_PATTERN = new RegExp(
  `(?:${HAN_LEGAL_FORM}|[\\s,.]${LATIN_LEGAL_FORM}\\.?)$`,
  'i',
);
const ORGANIZATION_PATTERN = new RegExp(HAN_ORGANIZATION);
const INDUSTRY_PATTERN = createKeywordPattern(HAN_INDUSTRIES, LATIN_ORGANIZATIONS);
const DEPARTMENT_PATTERN =
  /(?:[^乐樂]部|[内外儿眼]科|系|处|處|办公室)$|\b(?:department|dept|division|team|faculty)\b/i;
const ADDRESS_PATTERN = createKeywordPattern(
  '地址 [路街道巷弄段]\\s*\\d \\d\\s*[号號楼樓层層室栋棟座] 大厦 大廈 园区 工业区 [市省].{1,4}[区區县縣]',
  `address addr? street st road rd avenue ave boulevard blvd lane drive suite floor building bldg
   district plaza highway parkway [a-z]+-ku [a-z]{2}_\\d{5}`,
);
const SLOGAN_PATTERN = createKeywordPattern(
  `的 让 讓 您 我们 我們 为本 為本 至上 第一$ 共赢 共贏 成就 引领 專注 专注 致力 追求 打造 值得 主营
   经营 业务范围 扫码 扫一扫 关注 高效 诚信 誠信 [!。、]`,
  `we you your our is are that it to with every since est better best made make makes making where
   through from scan follow`,
);
const FIELD_LABEL_PATTERN = createKeywordPattern(
  '电话 電話 手机 手機 传真 傳真 邮箱 郵箱 电邮 電郵 信箱 网址 網址 微信 邮编 开户 账号 税号',
  'tel phone fax e-?mail website wechat qq linkedin twitter instagram',
);

export function containsRole(text: string): boolean {
  return ROLE_PATTERN.test(text);
}

export function containsLegalForm(text: string): boolean {
  return LEGAL_FORM_PATTERN.test(text);
}

export function endsWithLegalForm(text: string): boolean {
  return FINAL_LEGAL_FORM_PATTERN.test(text.trim());
}

/** True for a kind of institution (大学, 医院), which is stronger evidence than a line of business. */
export function containsOrganizationType(text: string): boolean {
  return ORGANIZATION_PATTERN.test(text);
}

export function containsIndustry(text: string): boolean {
  return INDUSTRY_PATTERN.test(text);
}

export function containsFieldLabel(text: string): boolean {
  return FIELD_LABEL_PATTERN.test(text);
}

export function isDepartment(text: string): boolean {
  return DEPARTMENT_PATTERN.test(text);
}

export function isAddress(text: string): boolean {
  return ADDRESS_PATTERN.test(text) && /\d|地址|,/.test(text);
}

export function isSlogan(text: string): boolean {
  return SLOGAN_PATTERN.test(text);
}
