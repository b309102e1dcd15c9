export const categories = {
  title: 'Categories',
  add: 'Add category',
  create: 'New category',
  edit: 'Edit category',
  name: 'Category name',
  namePlaceholder: 'Such as Mum',
  color: 'Colour',
  save: 'Save category',
  noItems: 'No items',
  footnote: 'Choose an item’s categories when you add or edit it.',
  delete: 'Delete category',
  deleteDialog: {
    title: 'Delete {{name}}?',
    message: 'Only the category is deleted. Its items and their history stay.',
  },
  deleted: '{{name}} deleted',
  empty: {
    title: 'No categories yet',
    message: 'Keep each person’s items apart, or group them by time of day or type.',
  },
} as const;
