import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm, type UseFormReturn, useWatch } from 'react-hook-form';
import { codeOf } from '@api/errors';
import { showOnForm } from '@components/FormFailure';
import { useSaveArticle } from '@hooks/queries/content';
import { useDiscardGuard } from '@hooks/useDiscardGuard';
import { editor } from '@i18n/content';
import { type ArticleText, articleTextSchema } from '@marea/core';
import { askToConfirm, showToast } from '@store/overlays';
import { type EditorStart, storeDraft } from './articleDraft';

interface ArticleForm {
  form: UseFormReturn<ArticleText>;
  save(text: ArticleText): Promise<void>;
}

export function useArticleForm({ article, draft }: EditorStart): ArticleForm {
  const id = article?.id;
  const version = draft?.version ?? article?.version;
  const saved = {
    title: article?.title ?? '',
    category: article?.category,
    body_markdown: article?.body_markdown ?? '',
  };
  const form = useForm<ArticleText>({
    resolver: zodResolver(articleTextSchema),
    defaultValues: draft?.text ?? saved,
  });
  const { title, category, body_markdown } = useWatch({ control: form.control });
  const changed =
    title !== saved.title || category !== saved.category || body_markdown !== saved.body_markdown;

  useEffect(() => {
    storeDraft(id, changed ? { text: { title, category, body_markdown }, version } : null);
  }, [id, version, changed, title, category, body_markdown]);

  const close = useDiscardGuard(changed, { onDiscard: () => storeDraft(id, null) });
  const { mutateAsync } = useSaveArticle();

  async function saveOver(text: ArticleText, over?: number): Promise<void> {
    try {
      await mutateAsync({ text, over: id ? { id, version: over } : undefined });
    } catch (error) {
      if (codeOf(error) !== 'article_changed') return showOnForm(form, error);
      return (await askToConfirm(editor.replace)) ? saveOver(text) : undefined;
    }
    storeDraft(id, null);
    showToast(editor.saved);
    close();
  }

  return { form, save: text => saveOver(text, version) };
}
