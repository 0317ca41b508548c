// Each page's transaction reads the suspension again, so concurrent runs converge on its latest state.
import { REMOVED_COMMENT_FIELDS, type Comment } from "@domain/comments/comment";
import { paths } from "@domain/store/paths";
import { compact } from "es-toolkit";
import type { DocumentReference, Transaction } from "firebase-admin/firestore";
import { queryCommentsByAuthor } from "../comments/queryCommentsByAuthor";
import { eachPage } from "../shared/eachPage";
import { collectionAt, docAt, readDoc, readDocsByPath, transact } from "../shared/firestore";

type WithheldComment = Pick<Comment, "id" | "vehicle_id" | "body">;

async function readExisting<Document>(
  transaction: Transaction,
  page: { ref: DocumentReference }[],
): Promise<Document[]> {
  const documentPaths = page.map(({ ref }) => ref.path);
  return compact(await readDocsByPath<Document>(documentPaths, transaction));
}

/** Marks the comments of `uid` as removed, and moves their text to documents that no client can read. */
export function withholdComments(uid: string): Promise<void> {
  return eachPage(queryCommentsByAuthor(uid).select(), (page) =>
    transact(async (transaction) => {
      if (!(await readDoc(paths.suspension(uid), transaction))) return;
      for (const { id, vehicle_id, body, deleted } of await readExisting<Comment>(transaction, page)) {
        if (deleted) continue;
        const withheld: WithheldComment = { id, vehicle_id, body };
        transaction.set(docAt(paths.withheldComment(uid, vehicle_id, id)), withheld);
        transaction.update(docAt(paths.comment(vehicle_id, id)), REMOVED_COMMENT_FIELDS);
      }
    }),
  );
}

/** Reverses `withholdComments`, except for comments whose vehicle has been deleted since. */
export function restoreComments(uid: string): Promise<void> {
  return eachPage(collectionAt(paths.withheldComments(uid)).select(), (page) =>
    transact(async (transaction) => {
      if (await readDoc(paths.suspension(uid), transaction)) return;
      const withheld = await readExisting<WithheldComment>(transaction, page);
      if (withheld.length === 0) return;
      const comments = await transaction.getAll(
        ...withheld.map(({ vehicle_id, id }) => docAt(paths.comment(vehicle_id, id))),
      );
      withheld.forEach(({ id, vehicle_id, body }, index) => {
        const comment = comments[index];
        if (comment?.get("author_id") === uid) transaction.update(comment.ref, { deleted: false, body });
        transaction.delete(docAt(paths.withheldComment(uid, vehicle_id, id)));
      });
    }),
  );
}
