from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query
from sqlalchemy import select

from vendseal.articles.models import Article
from vendseal.articles.schemas import ArticleFields, ArticleRow
from vendseal.articles.service import save_article
from vendseal.auth.dependencies import CurrentAdmin
from vendseal.catalog import RowVersion
from vendseal.dependencies import SessionDep
from vendseal.office.catalog import (
    CatalogQuery,
    CountedPage,
    Edit,
    create_edit_version,
    get_listed_row,
    search_rows,
    slice_page,
)
from vendseal.office.write_lock import WriteLock

router = APIRouter(prefix="/api/office/articles", tags=["articles"])


class ArticleQuery(CatalogQuery):
    archived: bool | None = None


class ArticleEdit(ArticleFields, Edit):
    pass


@router.get("")
def list_articles(
    query: Annotated[ArticleQuery, Query()], admin: CurrentAdmin, session: SessionDep
) -> CountedPage[ArticleRow]:
    statement = (
        select(Article.__table__)
        .where(Article.org_id == admin.org_id, Article.deleted_at.is_(None))
        .order_by(Article.id)
    )
    if query.archived is not None:
        statement = statement.where(Article.archived == query.archived)
    matches = search_rows(session.execute(statement), query.text, lambda row: (row.name, row.sku))
    return slice_page(matches, query.page, ArticleRow.model_validate)


@router.post("", status_code=201)
def create_article(fields: ArticleFields, lock: WriteLock) -> ArticleRow:
    with lock as writer:
        article = save_article(writer, RowVersion.create(writer.now), fields)
    return ArticleRow.model_validate(article)


@router.get("/{article_id}")
def get_article(article_id: UUID, admin: CurrentAdmin, session: SessionDep) -> ArticleRow:
    return ArticleRow.model_validate(get_listed_row(session, admin.org_id, Article, article_id))


@router.put("/{article_id}")
def update_article(article_id: UUID, edit: ArticleEdit, lock: WriteLock) -> ArticleRow:
    with lock as writer:
        article = save_article(writer, create_edit_version(writer, Article, article_id, edit), edit)
    return ArticleRow.model_validate(article)


@router.delete("/{article_id}")
def delete_article(article_id: UUID, lock: WriteLock) -> ArticleRow:
    """An article that a report uses is archived instead, and comes back without `deletedAt`."""
    with lock as writer:
        article = get_listed_row(writer.session, writer.org_id, Article, article_id)
        version = RowVersion.create(writer.now, article_id)
        save_article(writer, version, ArticleFields.model_validate(article), writer.now)
    return ArticleRow.model_validate(article)
