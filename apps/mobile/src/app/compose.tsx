export { ComposeScreen as default } from '@/features/posts/composer/compose-screen';
