export const photos = {
  picker: {
    title: "Photos",
    selectAll: "Select all",
    hint: "Pick up to {{limit}}",
    limitReached: "You can cast up to {{limit}} photos at a time.",
    firstSelected: "Selected the first {{limit}}, the most you can cast at a time.",
    cast_one: "Cast {{count}} photo",
    cast_other: "Cast {{count}} photos",
    noTv: "Connect a TV that shows photos first.",
    emptyAlbum: "No photos in this album",
    showAll: "Show all photos",
  },
  viewer: {
    counter: "{{number}} of {{total}}",
    sending: "Sending to {{tv}}…",
    showing: "Showing on {{tv}}",
    thumbnail: "Photo {{number}}: {{title}}",
    slideshow: "Slideshow",
    interval: "Time per photo",
    skipped: "Skipped “{{title}}”, which can’t be opened.",
  },
} as const;
