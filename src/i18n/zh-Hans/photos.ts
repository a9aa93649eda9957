import type { Translation } from "../types";

export const photos: Translation<"photos"> = {
  picker: {
    title: "照片",
    selectAll: "全选",
    hint: "最多选 {{limit}} 张",
    limitReached: "一次最多可以投屏 {{limit}} 张照片。",
    firstSelected: "已选择前 {{limit}} 张，这是一次投屏的上限。",
    cast_other: "投屏 {{count}} 张照片",
    noTv: "请先连接能显示照片的电视。",
    emptyAlbum: "这个相簿里没有照片",
    showAll: "显示全部照片",
  },
  viewer: {
    counter: "{{number}} / {{total}}",
    sending: "正在发送到 {{tv}}…",
    showing: "正在显示 · {{tv}}",
    thumbnail: "第 {{number}} 张：{{title}}",
    slideshow: "幻灯片",
    interval: "每张照片的显示时间",
    skipped: "“{{title}}”无法打开，已跳过。",
  },
};
