export default {
  kind: ["Jenis", "Kind"],
  kinds: {
    news: ["Berita", "News"],
    announcement: ["Pengumuman", "Announcements"],
    agenda: ["Agenda", "Agenda"],
  },
  periods: { upcoming: ["Mendatang", "Upcoming"], past: ["Sudah lewat", "Past"] },
  empty: {
    news: ["Belum ada berita", "No news"],
    announcement: ["Belum ada pengumuman", "No announcements"],
    agenda: ["Tidak ada agenda", "Nothing on the agenda"],
  },
  manage: ["Kelola Info", "Manage Info"],
  add: {
    news: ["Tulis berita", "Write news"],
    announcement: ["Tulis pengumuman", "Write an announcement"],
    agenda: ["Tambah agenda", "Add to the agenda"],
  },
  edit: ["Ubah info", "Edit item"],
  write: ["Info baru", "New item"],
  itemTitle: ["Judul", "Title"],
  body: ["Isi", "Text"],
  bodyHint: [
    "Baris kosong memulai paragraf baru. Tulis **tebal**, awali baris dengan - untuk daftar, atau ## untuk subjudul.",
    "A blank line starts a paragraph. Write **bold**, and start a line with - for a list or ## for a heading.",
  ],
  starts: ["Mulai", "Starts"],
  ends: ["Selesai", "Ends"],
  tellsEveryone: [
    "Semua yang sedang membuka aplikasi akan diberi tahu",
    "Everyone who has the app open will be told",
  ],
  publish: ["Terbitkan", "Publish"],
  deleteWarning: [
    "Hapus untuk semua orang? Ini tidak dapat dibatalkan.",
    "Delete it for everyone? This cannot be undone.",
  ],
  auditActions: {
    info_published: ["Info diterbitkan", "Info item published"],
    info_changed: ["Info diubah", "Info item changed"],
    info_deleted: ["Info dihapus", "Info item deleted"],
  },
};
