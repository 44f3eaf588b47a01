// Generated from server/openapi.json by `npm run generate:api`.
export interface paths {
    "/sync/push": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Push Changes */
        post: operations["push_changes"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/sync/pull": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Pull Changes */
        get: operations["pull_changes"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/media/{key}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Download Media */
        get: operations["download_media"];
        /** Upload Media */
        put: operations["upload_media"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/reports/{report_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Replace Report */
        put: operations["replace_report"];
        post?: never;
        /** Delete Report */
        delete: operations["delete_report"];
        options?: never;
        head?: never;
        /** Update Report */
        patch: operations["update_report"];
        trace?: never;
    };
    "/health": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Get Health
         * @description Answers 503 while the database is unreachable.
         */
        get: operations["get_health"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/request-code": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Request Code
         * @description Mails a one-time code. The reply is the same for a known and an unknown address.
         */
        post: operations["request_code"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/verify": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Verify Code */
        post: operations["verify_code"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/me": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Current User */
        get: operations["get_current_user"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/sign-out": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Sign Out */
        post: operations["sign_out"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/entitlement": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Entitlement */
        get: operations["get_entitlement"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/office/request-code": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Request Office Code */
        post: operations["request_office_code"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/office/sign-in": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Sign In To Office */
        post: operations["sign_in_to_office"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/office/session": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Office Session */
        get: operations["get_office_session"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/office/sign-out": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Sign Out Of Office */
        post: operations["sign_out_of_office"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/shared/overview": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Shared Overview */
        get: operations["get_shared_overview"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/shared/reports": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Shared Reports */
        get: operations["list_shared_reports"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/shared/reports/export": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Export Shared Reports */
        get: operations["export_shared_reports"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/shared/reports/{report_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Shared Report */
        get: operations["get_shared_report"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/shared/reports/{report_id}/pdf": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Download Shared Pdf */
        get: operations["download_shared_pdf"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/shared/reports/{report_id}/media/{key}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Download Shared Media */
        get: operations["download_shared_media"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/office/archive": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Download Archive */
        get: operations["download_archive"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/office/reports": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Reports */
        get: operations["list_reports"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/office/reports/totals": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Report Totals */
        get: operations["get_report_totals"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/office/reports/export": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Export Reports */
        get: operations["export_reports"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/office/reports/{report_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Report Detail */
        get: operations["get_report_detail"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/office/reports/{report_id}/pdf": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Download Report Pdf */
        get: operations["download_report_pdf"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/office/reports/{report_id}/media/{key}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Download Report Media */
        get: operations["download_report_media"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/office/options/{entity}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Options */
        get: operations["list_options"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/office/setup": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Setup Progress */
        get: operations["get_setup_progress"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/office/links": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Share Links */
        get: operations["list_share_links"];
        put?: never;
        /** Create Share Link */
        post: operations["create_share_link"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/office/links/{link_id}/revoke": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Revoke Share Link */
        post: operations["revoke_share_link"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/office/insights/visits": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Visit Series */
        get: operations["get_visit_series"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/office/insights/workers": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Worker Activity */
        get: operations["list_worker_activity"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/office/insights/machines": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Machine Activity */
        get: operations["list_machine_activity"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/office/insights/articles": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Article Totals */
        get: operations["list_article_totals"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/office/insights/restocks": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Restock Totals */
        get: operations["list_restock_totals"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/office/insights/unserviced": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Unserviced Machines */
        get: operations["list_unserviced_machines"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/office/insights/{name}/export.{extension}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Export Insight */
        get: operations["export_insight"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/office/invoicing/draft": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Invoice Draft */
        get: operations["get_invoice_draft"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/office/invoicing/draft/customers/{customer_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Draft Statement */
        get: operations["get_draft_statement"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/office/invoicing/batches": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Invoice Batches */
        get: operations["list_invoice_batches"];
        put?: never;
        /** Create Invoice Batch */
        post: operations["create_invoice_batch"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/office/invoicing/batches/{batch_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Invoice Batch */
        get: operations["get_invoice_batch"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/office/invoicing/batches/{batch_id}/customers/{customer_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Batch Statement */
        get: operations["get_batch_statement"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/office/invoicing/batches/{batch_id}/files/{name}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Download Invoice File */
        get: operations["download_invoice_file"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/office/invoicing/batches/{batch_id}/void": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Void Invoice Batch */
        post: operations["void_invoice_batch"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/office/customers": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Customers */
        get: operations["list_customers"];
        put?: never;
        /** Create Customer */
        post: operations["create_customer"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/office/customers/{customer_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Customer */
        get: operations["get_customer"];
        /** Update Customer */
        put: operations["update_customer"];
        post?: never;
        /** Delete Customer */
        delete: operations["delete_customer"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/office/machines": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Machines */
        get: operations["list_machines"];
        put?: never;
        /** Create Machine */
        post: operations["create_machine"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/office/machines/labels": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Download Machine Labels */
        get: operations["download_machine_labels"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/office/machines/{machine_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Machine */
        get: operations["get_machine"];
        /** Update Machine */
        put: operations["update_machine"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/office/articles": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Articles */
        get: operations["list_articles"];
        put?: never;
        /** Create Article */
        post: operations["create_article"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/office/articles/{article_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Article */
        get: operations["get_article"];
        /** Update Article */
        put: operations["update_article"];
        post?: never;
        /**
         * Delete Article
         * @description An article that a report uses is archived instead, and comes back without `deletedAt`.
         */
        delete: operations["delete_article"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/office/team/members": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Members */
        get: operations["list_members"];
        put?: never;
        /** Add Member */
        post: operations["add_member"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/office/team/members/{user_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        /** Change Member Access */
        patch: operations["change_member_access"];
        trace?: never;
    };
    "/api/office/team/logins": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Logins */
        get: operations["list_logins"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/office/audit/entries": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Audit Entries */
        get: operations["list_audit_entries"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/office/audit/verification": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Run Audit Verification
         * @description Stream the progress as JSON Lines. A stream that ends without a `result` was interrupted.
         */
        post: operations["run_audit_verification"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
}
export type webhooks = Record<string, never>;
export interface components {
    schemas: {
        /**
         * AccessChange
         * @description An absent field keeps its value, so a role change never undoes a deactivation.
         */
        AccessChange: {
            role?: components["schemas"]["Role"] | null;
            /** Isactive */
            isActive?: boolean | null;
        };
        /** ArticleEdit */
        ArticleEdit: {
            /**
             * Expectedupdatedat
             * Format: date-time
             */
            expectedUpdatedAt: string;
            /** Name */
            name: string;
            /** Sku */
            sku?: string | null;
            unit: components["schemas"]["Unit"];
            /**
             * Archived
             * @default false
             */
            archived?: boolean;
        };
        /** ArticleFields */
        ArticleFields: {
            /** Name */
            name: string;
            /** Sku */
            sku?: string | null;
            unit: components["schemas"]["Unit"];
            /**
             * Archived
             * @default false
             */
            archived?: boolean;
        };
        /** ArticleInput */
        ArticleInput: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
            /** Name */
            name: string;
            /** Sku */
            sku?: string | null;
            unit: components["schemas"]["Unit"];
            /** Archived */
            archived?: boolean;
            /** Deletedat */
            deletedAt?: string | null;
        };
        /** ArticleRow */
        ArticleRow: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
            /**
             * Orgid
             * Format: uuid
             */
            orgId: string;
            /** Name */
            name: string;
            /** Sku */
            sku: string | null;
            unit: components["schemas"]["Unit"];
            /** Archived */
            archived: boolean;
            /** Deletedat */
            deletedAt: string | null;
        };
        /** ArticleTotal */
        ArticleTotal: {
            /**
             * Articleid
             * Format: uuid
             */
            articleId: string;
            /** Name */
            name: string;
            /** Sku */
            sku: string | null;
            unit: components["schemas"]["Unit"];
            /** Quantity */
            quantity: number;
        };
        /**
         * AuditEntity
         * @enum {string}
         */
        AuditEntity: "report" | "customer" | "machine" | "article" | "user" | "subscription" | "invoice_batch";
        /** AuditFinding */
        AuditFinding: {
            kind: components["schemas"]["ProblemKind"];
            /** Entity */
            entity: string;
            /** Identifier */
            identifier: string;
            /** Recordname */
            recordName: string | null;
            /** Reportid */
            reportId: string | null;
        };
        /** AuditItem */
        AuditItem: {
            /** Sequence */
            sequence: number;
            /** Entity */
            entity: string;
            /**
             * Entityid
             * Format: uuid
             */
            entityId: string;
            /** Action */
            action: string;
            /** Recordname */
            recordName: string | null;
            /** Actorname */
            actorName: string | null;
            /**
             * Recordedat
             * Format: date-time
             */
            recordedAt: string;
            /** Contenthash */
            contentHash: string;
            /** Chainvalue */
            chainValue: string;
        };
        /** AuditProof */
        AuditProof: {
            /** Sequence */
            sequence: number;
            /** Chainvalue */
            chainValue: string;
        };
        /** BatchDetail */
        BatchDetail: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Number */
            number: number;
            /**
             * From
             * Format: date
             */
            from: string;
            /**
             * To
             * Format: date
             */
            to: string;
            /** Customername */
            customerName: string | null;
            /** Reportcount */
            reportCount: number;
            /** Reversalcount */
            reversalCount: number;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /** Createdbyname */
            createdByName: string;
            /** Voidedat */
            voidedAt: string | null;
            /** Voidedbyname */
            voidedByName: string | null;
            /** Customers */
            customers: components["schemas"]["StatementSummary"][];
        };
        /** BatchItem */
        BatchItem: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Number */
            number: number;
            /**
             * From
             * Format: date
             */
            from: string;
            /**
             * To
             * Format: date
             */
            to: string;
            /** Customername */
            customerName: string | null;
            /** Reportcount */
            reportCount: number;
            /** Reversalcount */
            reversalCount: number;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /** Createdbyname */
            createdByName: string;
            /** Voidedat */
            voidedAt: string | null;
            /** Voidedbyname */
            voidedByName: string | null;
        };
        /** BatchReference */
        BatchReference: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Number */
            number: number;
        };
        /**
         * ClockFlag
         * @enum {string}
         */
        ClockFlag: "sealedAfterReceipt" | "sealedBeforeStart" | "sealedLongBeforeReceipt";
        /** CodeRequest */
        CodeRequest: {
            /** Email */
            email: string;
        };
        /** CodeVerification */
        CodeVerification: {
            /** Email */
            email: string;
            /** Code */
            code: string;
            /** Deviceid */
            deviceId: string;
            /** Logineventid */
            loginEventId?: string | null;
        };
        /** CountedPage[ArticleRow] */
        CountedPage_ArticleRow_: {
            /** Items */
            items: components["schemas"]["ArticleRow"][];
            /** Page */
            page: number;
            /** Pagesize */
            pageSize: number;
            /** Hasmore */
            hasMore: boolean;
            /** Totalcount */
            totalCount: number;
        };
        /** CountedPage[CustomerItem] */
        CountedPage_CustomerItem_: {
            /** Items */
            items: components["schemas"]["CustomerItem"][];
            /** Page */
            page: number;
            /** Pagesize */
            pageSize: number;
            /** Hasmore */
            hasMore: boolean;
            /** Totalcount */
            totalCount: number;
        };
        /** CountedPage[MachineItem] */
        CountedPage_MachineItem_: {
            /** Items */
            items: components["schemas"]["MachineItem"][];
            /** Page */
            page: number;
            /** Pagesize */
            pageSize: number;
            /** Hasmore */
            hasMore: boolean;
            /** Totalcount */
            totalCount: number;
        };
        /** CreatedShareLink */
        CreatedShareLink: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Secret */
            secret: string;
            /** Reportcount */
            reportCount: number;
            /**
             * Expiresat
             * Format: date-time
             */
            expiresAt: string;
        };
        /** CustomerEdit */
        CustomerEdit: {
            /**
             * Expectedupdatedat
             * Format: date-time
             */
            expectedUpdatedAt: string;
            /** Name */
            name: string;
            /** Contactname */
            contactName?: string | null;
            /** Phone */
            phone?: string | null;
            /** Email */
            email?: string | null;
            /** Billingref */
            billingRef?: string | null;
            /** Notes */
            notes?: string | null;
        };
        /** CustomerFields */
        CustomerFields: {
            /** Name */
            name: string;
            /** Contactname */
            contactName?: string | null;
            /** Phone */
            phone?: string | null;
            /** Email */
            email?: string | null;
            /** Billingref */
            billingRef?: string | null;
            /** Notes */
            notes?: string | null;
        };
        /** CustomerInput */
        CustomerInput: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
            /** Name */
            name: string;
            /** Contactname */
            contactName?: string | null;
            /** Phone */
            phone?: string | null;
            /** Email */
            email?: string | null;
            /** Billingref */
            billingRef?: string | null;
            /** Notes */
            notes?: string | null;
            /** Deletedat */
            deletedAt?: string | null;
        };
        /** CustomerItem */
        CustomerItem: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
            /**
             * Orgid
             * Format: uuid
             */
            orgId: string;
            /** Name */
            name: string;
            /** Contactname */
            contactName: string | null;
            /** Phone */
            phone: string | null;
            /** Email */
            email: string | null;
            /** Billingref */
            billingRef: string | null;
            /** Notes */
            notes: string | null;
            /** Deletedat */
            deletedAt: string | null;
            /** Machinecount */
            machineCount: number;
        };
        /** CustomerRow */
        CustomerRow: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
            /**
             * Orgid
             * Format: uuid
             */
            orgId: string;
            /** Name */
            name: string;
            /** Contactname */
            contactName: string | null;
            /** Phone */
            phone: string | null;
            /** Email */
            email: string | null;
            /** Billingref */
            billingRef: string | null;
            /** Notes */
            notes: string | null;
            /** Deletedat */
            deletedAt: string | null;
        };
        /** Entitlement */
        Entitlement: {
            /**
             * Userid
             * Format: uuid
             */
            userId: string;
            /** Active */
            active: boolean;
            /** Expiresat */
            expiresAt: string | null;
            /** Isowner */
            isOwner: boolean;
            /** Ownername */
            ownerName: string;
            /** Owneremail */
            ownerEmail: string;
            /**
             * Servertime
             * Format: date-time
             */
            serverTime: string;
            plan: components["schemas"]["Plan"];
        };
        /**
         * EntryKind
         * @enum {string}
         */
        EntryKind: "charge" | "late" | "correction" | "reversal";
        /** ErrorBody */
        ErrorBody: {
            /** Code */
            code: string;
            /** Message */
            message: string;
            /** Field */
            field?: string | null;
        };
        /** GoodsLine */
        GoodsLine: {
            /**
             * Articleid
             * Format: uuid
             */
            articleId: string;
            /** Name */
            name: string;
            /** Sku */
            sku: string | null;
            unit: components["schemas"]["Unit"];
            /** Quantity */
            quantity: number;
            /** Reportcount */
            reportCount: number;
        };
        /** Health */
        Health: {
            /**
             * Status
             * @constant
             */
            status: "ok";
        };
        /**
         * InsightName
         * @enum {string}
         */
        InsightName: "visits" | "workers" | "machines" | "articles" | "restocks" | "unserviced";
        /**
         * Interval
         * @enum {string}
         */
        Interval: "day" | "week" | "month" | "year";
        /** InvoiceDraft */
        InvoiceDraft: {
            /** Customers */
            customers: components["schemas"]["StatementSummary"][];
            /** Earlierreportcount */
            earlierReportCount: number;
            /** Earliestday */
            earliestDay: string | null;
        };
        /**
         * InvoiceFileName
         * @enum {string}
         */
        InvoiceFileName: "batch.xlsx" | "lines.csv" | "reports.csv";
        /** InvoiceScope */
        InvoiceScope: {
            /**
             * From
             * Format: date
             */
            from: string;
            /**
             * To
             * Format: date
             */
            to: string;
            /** Customerid */
            customerId?: string | null;
        };
        /**
         * LinkState
         * @enum {string}
         */
        LinkState: "active" | "expired" | "revoked";
        /** LoginEventInput */
        LoginEventInput: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Userid */
            userId?: string | null;
            /** Email */
            email?: string | null;
            /** Deviceid */
            deviceId: string;
            /**
             * At
             * Format: date-time
             */
            at: string;
            outcome: components["schemas"]["LoginOutcome"];
        };
        /** LoginItem */
        LoginItem: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Displayname */
            displayName: string;
            /** Email */
            email: string;
            /** Deviceid */
            deviceId: string;
            kind: components["schemas"]["SessionKind"];
            outcome: components["schemas"]["LoginOutcome"];
            /**
             * At
             * Format: date-time
             */
            at: string;
            /** Isdevicereported */
            isDeviceReported: boolean;
        };
        /**
         * LoginOutcome
         * @enum {string}
         */
        LoginOutcome: "success" | "failure";
        /** MachineActivity */
        MachineActivity: {
            /**
             * Machineid
             * Format: uuid
             */
            machineId: string;
            /** Code */
            code: string;
            /** Locationlabel */
            locationLabel: string;
            /** Customername */
            customerName: string;
            /** Visitcount */
            visitCount: number;
            /** Taskcount */
            taskCount: number;
            /** Taskcounts */
            taskCounts: {
                [key: string]: number;
            };
        };
        /** MachineEdit */
        MachineEdit: {
            /**
             * Expectedupdatedat
             * Format: date-time
             */
            expectedUpdatedAt: string;
            /** Qrcode */
            qrCode: string;
            /** Locationlabel */
            locationLabel: string;
            /**
             * Customerid
             * Format: uuid
             */
            customerId: string;
            /** Installedat */
            installedAt?: string | null;
        };
        /** MachineFields */
        MachineFields: {
            /** Qrcode */
            qrCode: string;
            /** Locationlabel */
            locationLabel: string;
            /**
             * Customerid
             * Format: uuid
             */
            customerId: string;
            /** Installedat */
            installedAt?: string | null;
        };
        /** MachineInput */
        MachineInput: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
            /** Qrcode */
            qrCode: string;
            /** Locationlabel */
            locationLabel: string;
            /**
             * Customerid
             * Format: uuid
             */
            customerId: string;
            /** Installedat */
            installedAt?: string | null;
        };
        /** MachineItem */
        MachineItem: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
            /**
             * Orgid
             * Format: uuid
             */
            orgId: string;
            /** Qrcode */
            qrCode: string;
            /** Locationlabel */
            locationLabel: string;
            /**
             * Customerid
             * Format: uuid
             */
            customerId: string;
            /** Installedat */
            installedAt: string | null;
            /** Mergedintoid */
            mergedIntoId: string | null;
            /** Lastservicereportid */
            lastServiceReportId: string | null;
            /** Lastrestockreportid */
            lastRestockReportId: string | null;
            /** Customername */
            customerName: string;
            /** Lastserviceat */
            lastServiceAt: string | null;
            /** Isremoved */
            isRemoved: boolean;
        };
        /** MachineRow */
        MachineRow: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
            /**
             * Orgid
             * Format: uuid
             */
            orgId: string;
            /** Qrcode */
            qrCode: string;
            /** Locationlabel */
            locationLabel: string;
            /**
             * Customerid
             * Format: uuid
             */
            customerId: string;
            /** Installedat */
            installedAt: string | null;
            /** Mergedintoid */
            mergedIntoId: string | null;
            /** Lastservicereportid */
            lastServiceReportId: string | null;
            /** Lastrestockreportid */
            lastRestockReportId: string | null;
        };
        /** NewShareLink */
        NewShareLink: {
            /** Name */
            name: string;
            /** Lifetimedays */
            lifetimeDays: number;
            /** Reportid */
            reportId?: string | null;
            filter?: components["schemas"]["ReportFilter"] | null;
        };
        /** NewUser */
        NewUser: {
            /** Email */
            email: string;
            /** Displayname */
            displayName: string;
            role: components["schemas"]["Role"];
        };
        /** OfficeSession */
        OfficeSession: {
            user: components["schemas"]["UserProfile"];
            /** Timezone */
            timeZone: string;
            entitlement: components["schemas"]["Entitlement"];
        };
        /** OfficeSignIn */
        OfficeSignIn: {
            /** Email */
            email: string;
            /** Code */
            code: string;
        };
        /** Option */
        Option: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Label */
            label: string;
            /** Detail */
            detail: string | null;
        };
        /** OptionList */
        OptionList: {
            /** Options */
            options: components["schemas"]["Option"][];
            selected: components["schemas"]["Option"] | null;
        };
        /** Page[AuditItem] */
        Page_AuditItem_: {
            /** Items */
            items: components["schemas"]["AuditItem"][];
            /** Page */
            page: number;
            /** Pagesize */
            pageSize: number;
            /** Hasmore */
            hasMore: boolean;
        };
        /** Page[BatchItem] */
        Page_BatchItem_: {
            /** Items */
            items: components["schemas"]["BatchItem"][];
            /** Page */
            page: number;
            /** Pagesize */
            pageSize: number;
            /** Hasmore */
            hasMore: boolean;
        };
        /** Page[LoginItem] */
        Page_LoginItem_: {
            /** Items */
            items: components["schemas"]["LoginItem"][];
            /** Page */
            page: number;
            /** Pagesize */
            pageSize: number;
            /** Hasmore */
            hasMore: boolean;
        };
        /** Page[MachineActivity] */
        Page_MachineActivity_: {
            /** Items */
            items: components["schemas"]["MachineActivity"][];
            /** Page */
            page: number;
            /** Pagesize */
            pageSize: number;
            /** Hasmore */
            hasMore: boolean;
        };
        /** Page[ReportListItem] */
        Page_ReportListItem_: {
            /** Items */
            items: components["schemas"]["ReportListItem"][];
            /** Page */
            page: number;
            /** Pagesize */
            pageSize: number;
            /** Hasmore */
            hasMore: boolean;
        };
        /** Page[RestockTotal] */
        Page_RestockTotal_: {
            /** Items */
            items: components["schemas"]["RestockTotal"][];
            /** Page */
            page: number;
            /** Pagesize */
            pageSize: number;
            /** Hasmore */
            hasMore: boolean;
        };
        /** Page[ShareLinkItem] */
        Page_ShareLinkItem_: {
            /** Items */
            items: components["schemas"]["ShareLinkItem"][];
            /** Page */
            page: number;
            /** Pagesize */
            pageSize: number;
            /** Hasmore */
            hasMore: boolean;
        };
        /** Page[UnservicedMachine] */
        Page_UnservicedMachine_: {
            /** Items */
            items: components["schemas"]["UnservicedMachine"][];
            /** Page */
            page: number;
            /** Pagesize */
            pageSize: number;
            /** Hasmore */
            hasMore: boolean;
        };
        /** Page[WorkerActivity] */
        Page_WorkerActivity_: {
            /** Items */
            items: components["schemas"]["WorkerActivity"][];
            /** Page */
            page: number;
            /** Pagesize */
            pageSize: number;
            /** Hasmore */
            hasMore: boolean;
        };
        /** PhotoContent */
        PhotoContent: {
            /** Id */
            id: string;
            /** Takenat */
            takenAt: string;
            /** Sha256 */
            sha256: string;
        };
        /** Plan */
        Plan: {
            /** Price */
            price: string | null;
            /** Period */
            period: string | null;
            /** Termsurl */
            termsUrl: string | null;
            /** Privacyurl */
            privacyUrl: string | null;
            /** Contact */
            contact: string | null;
        };
        /**
         * ProblemKind
         * @enum {string}
         */
        ProblemKind: "altered" | "missing" | "unaudited";
        /** PullResponse */
        PullResponse: {
            /** Customers */
            customers: components["schemas"]["CustomerRow"][];
            /** Articles */
            articles: components["schemas"]["ArticleRow"][];
            /** Machines */
            machines: components["schemas"]["MachineRow"][];
            /** Reports */
            reports: components["schemas"]["ReportRow"][];
            /** Cursor */
            cursor: string;
            /** Hasmore */
            hasMore: boolean;
            /**
             * Syncepoch
             * Format: uuid
             */
            syncEpoch: string;
        };
        /**
         * PushRequest
         * @description Describes the body. Rows are validated one by one, so an invalid row fails alone.
         */
        PushRequest: {
            /** Customers */
            customers?: components["schemas"]["CustomerInput"][];
            /** Articles */
            articles?: components["schemas"]["ArticleInput"][];
            /** Machines */
            machines?: components["schemas"]["MachineInput"][];
            /** Reports */
            reports?: components["schemas"]["ReportInput"][];
            /** Loginevents */
            loginEvents?: components["schemas"]["LoginEventInput"][];
        };
        /** PushResponse */
        PushResponse: {
            /** Results */
            results: components["schemas"]["PushResult"][];
        };
        /** PushResult */
        PushResult: {
            /**
             * Entity
             * @enum {string}
             */
            entity: "customer" | "article" | "machine" | "report" | "loginEvent";
            /** Id */
            id: string;
            /** Status */
            status: number;
            /** Code */
            code: string;
            /** Message */
            message?: string | null;
            /** Storedrow */
            storedRow?: components["schemas"]["CustomerRow"] | components["schemas"]["ArticleRow"] | components["schemas"]["MachineRow"] | null;
            /** Receivedat */
            receivedAt?: string | null;
            auditProof?: components["schemas"]["AuditProof"] | null;
        };
        /** RecordStatus */
        RecordStatus: {
            /** Ishashvalid */
            isHashValid: boolean;
            /** Iscorrected */
            isCorrected: boolean;
            /** Hascustomermismatch */
            hasCustomerMismatch: boolean;
            clockFlag: components["schemas"]["ClockFlag"] | null;
            /** Missingmediakeys */
            missingMediaKeys: string[];
        };
        /** ReportContent */
        ReportContent: {
            /**
             * Version
             * @constant
             */
            version: 1;
            /** Id */
            id: string;
            /** Orgid */
            orgId: string;
            /** Machineid */
            machineId: string;
            /** Customerid */
            customerId: string;
            /** Technicianid */
            technicianId: string;
            /** Startedat */
            startedAt: string;
            /** Sealedat */
            sealedAt: string;
            /** Notes */
            notes: string | null;
            /** Correctsreportid */
            correctsReportId: string | null;
            /** Machinecode */
            machineCode: string;
            /** Locationlabel */
            locationLabel: string;
            /** Customername */
            customerName: string;
            /** Technicianname */
            technicianName: string;
            /** Tasks */
            tasks: components["schemas"]["TaskContent"][];
            /** Restocklines */
            restockLines: components["schemas"]["RestockLineContent"][];
            /** Photos */
            photos: components["schemas"]["PhotoContent"][];
            /** Signatures */
            signatures: components["schemas"]["SignatureContent"][];
        };
        /** ReportDetail */
        ReportDetail: {
            content: components["schemas"]["ReportContent"];
            /** Contenthash */
            contentHash: string;
            /**
             * Receivedat
             * Format: date-time
             */
            receivedAt: string;
            auditProof: components["schemas"]["AuditProof"];
            status: components["schemas"]["RecordStatus"];
            /** Originalid */
            originalId: string | null;
            /** Correctionid */
            correctionId: string | null;
            invoiceBatch?: components["schemas"]["BatchReference"] | null;
        };
        /** ReportFilter */
        ReportFilter: {
            /** From */
            from?: string | null;
            /** To */
            to?: string | null;
            /** Customerid */
            customerId?: string | null;
            /** Machineid */
            machineId?: string | null;
            /** Technicianid */
            technicianId?: string | null;
            /** Articleid */
            articleId?: string | null;
            /** Invoicebatchid */
            invoiceBatchId?: string | null;
            task?: components["schemas"]["TaskType"] | null;
            /**
             * Text
             * @default
             */
            text?: string;
            /**
             * Latestonly
             * @default false
             */
            latestOnly?: boolean;
        };
        /** ReportInput */
        ReportInput: {
            content: components["schemas"]["ReportContent"];
            /** Contenthash */
            contentHash: string;
        };
        /** ReportListItem */
        ReportListItem: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Sealedat
             * Format: date-time
             */
            sealedAt: string;
            /** Machinecode */
            machineCode: string;
            /** Locationlabel */
            locationLabel: string;
            /** Customername */
            customerName: string;
            /** Technicianname */
            technicianName: string;
            /** Tasktypes */
            taskTypes: components["schemas"]["TaskType"][];
            /** Linecount */
            lineCount: number;
            status: components["schemas"]["RecordStatus"];
        };
        /** ReportRow */
        ReportRow: {
            content: components["schemas"]["ReportContent"];
            /** Contenthash */
            contentHash: string;
            /**
             * Receivedat
             * Format: date-time
             */
            receivedAt: string;
            auditProof: components["schemas"]["AuditProof"];
            /**
             * Machineid
             * Format: uuid
             */
            machineId: string;
            /** Correctedbyid */
            correctedById: string | null;
        };
        /** ReportTotals */
        ReportTotals: {
            /** Reportcount */
            reportCount: number;
            /** Visitcount */
            visitCount: number;
            /** Servicedmachinecount */
            servicedMachineCount: number;
            /** Linecount */
            lineCount: number;
            /** Notinvoicedcount */
            notInvoicedCount: number;
            /** Machinecount */
            machineCount: number;
        };
        /** RestockLineContent */
        RestockLineContent: {
            /** Id */
            id: string;
            /** Articleid */
            articleId: string;
            /** Articlename */
            articleName: string;
            /** Sku */
            sku: string | null;
            unit: components["schemas"]["Unit"];
            /** Quantity */
            quantity: number;
            /** Batch */
            batch: string | null;
            /** Expiry */
            expiry: string | null;
        };
        /** RestockTotal */
        RestockTotal: {
            /**
             * Articleid
             * Format: uuid
             */
            articleId: string;
            /** Name */
            name: string;
            /** Sku */
            sku: string | null;
            unit: components["schemas"]["Unit"];
            /** Quantity */
            quantity: number;
            /**
             * Customerid
             * Format: uuid
             */
            customerId: string;
            /** Customername */
            customerName: string;
        };
        /**
         * Role
         * @enum {string}
         */
        Role: "technician" | "admin";
        /** ServiceLine */
        ServiceLine: {
            taskType: components["schemas"]["TaskType"];
            /** Quantity */
            quantity: number;
        };
        /**
         * SessionKind
         * @enum {string}
         */
        SessionKind: "phone" | "office";
        /** SetupProgress */
        SetupProgress: {
            /** Hascustomers */
            hasCustomers: boolean;
            /** Hasmachines */
            hasMachines: boolean;
            /** Hasarticles */
            hasArticles: boolean;
            /** Hastechnicians */
            hasTechnicians: boolean;
            /** Hasreports */
            hasReports: boolean;
        };
        /** ShareLinkItem */
        ShareLinkItem: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Name */
            name: string;
            /** Reportcount */
            reportCount: number;
            /** Createdbyname */
            createdByName: string;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /**
             * Expiresat
             * Format: date-time
             */
            expiresAt: string;
            state: components["schemas"]["LinkState"];
        };
        /** SharedOverview */
        SharedOverview: {
            /** Name */
            name: string;
            /** Orgname */
            orgName: string;
            /** Timezone */
            timeZone: string;
            /** Reportcount */
            reportCount: number;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /**
             * Expiresat
             * Format: date-time
             */
            expiresAt: string;
            /** Onlyreportid */
            onlyReportId: string | null;
        };
        /** SignIn */
        SignIn: {
            /** Token */
            token: string;
            user: components["schemas"]["UserProfile"];
        };
        /** SignatureContent */
        SignatureContent: {
            /** Id */
            id: string;
            /**
             * Role
             * @enum {string}
             */
            role: "employee" | "customer";
            /** Signername */
            signerName: string;
            /** Signedat */
            signedAt: string;
            /** Sha256 */
            sha256: string;
        };
        /**
         * Statement
         * @description What one customer is billed for.
         */
        Statement: {
            /**
             * Customerid
             * Format: uuid
             */
            customerId: string;
            /** Customername */
            customerName: string;
            /** Billingref */
            billingRef: string | null;
            /** Reportcount */
            reportCount: number;
            /** Latecount */
            lateCount: number;
            /** Reversalcount */
            reversalCount: number;
            /** Goods */
            goods: components["schemas"]["GoodsLine"][];
            /** Services */
            services: components["schemas"]["ServiceLine"][];
            /** Reports */
            reports: components["schemas"]["SupportingReport"][];
        };
        /** StatementSummary */
        StatementSummary: {
            /**
             * Customerid
             * Format: uuid
             */
            customerId: string;
            /** Customername */
            customerName: string;
            /** Billingref */
            billingRef: string | null;
            /** Reportcount */
            reportCount: number;
            /** Latecount */
            lateCount: number;
            /** Reversalcount */
            reversalCount: number;
        };
        /** StoredMedia */
        StoredMedia: {
            /** Remotekey */
            remoteKey: string;
        };
        /** SupportingReport */
        SupportingReport: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            kind: components["schemas"]["EntryKind"];
            /**
             * Serviceat
             * Format: date-time
             */
            serviceAt: string;
            /** Machinecode */
            machineCode: string;
            /** Locationlabel */
            locationLabel: string;
            /** Technicianname */
            technicianName: string;
            /** Tasktypes */
            taskTypes: components["schemas"]["TaskType"][];
            /** Contenthash */
            contentHash: string;
        };
        /** TaskContent */
        TaskContent: {
            /** Id */
            id: string;
            type: components["schemas"]["TaskType"];
            /** Note */
            note: string | null;
        };
        /**
         * TaskType
         * @enum {string}
         */
        TaskType: "cleaning" | "installation" | "refill" | "repair" | "inspection" | "removal" | "other";
        /** TeamMember */
        TeamMember: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Email */
            email: string;
            /** Displayname */
            displayName: string;
            role: components["schemas"]["Role"];
            /** Isowner */
            isOwner: boolean;
            /** Isactive */
            isActive: boolean;
            /** Lastsyncat */
            lastSyncAt: string | null;
        };
        /**
         * Unit
         * @enum {string}
         */
        Unit: "piece" | "box" | "kg";
        /** UnservicedMachine */
        UnservicedMachine: {
            /**
             * Machineid
             * Format: uuid
             */
            machineId: string;
            /** Code */
            code: string;
            /** Locationlabel */
            locationLabel: string;
            /** Customername */
            customerName: string;
            /** Lastserviceat */
            lastServiceAt: string | null;
            /** Daycount */
            dayCount: number;
        };
        /** UserProfile */
        UserProfile: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Email */
            email: string;
            /** Displayname */
            displayName: string;
            role: components["schemas"]["Role"];
            /**
             * Orgid
             * Format: uuid
             */
            orgId: string;
            /** Orgname */
            orgName: string;
        };
        /** VerificationResult */
        VerificationResult: {
            /** Problemcount */
            problemCount: number;
            /** Findings */
            findings: components["schemas"]["AuditFinding"][];
        };
        /**
         * VerificationUpdate
         * @description `checked` and `total` count entries and files. Only the last update has a `result`.
         */
        VerificationUpdate: {
            /** Checked */
            checked: number;
            /** Total */
            total: number;
            result: components["schemas"]["VerificationResult"] | null;
        };
        /** VisitBucket */
        VisitBucket: {
            /**
             * From
             * Format: date
             */
            from: string;
            /**
             * To
             * Format: date
             */
            to: string;
            /** Visitcount */
            visitCount: number;
        };
        /** VisitSeries */
        VisitSeries: {
            interval: components["schemas"]["Interval"];
            /** Buckets */
            buckets: components["schemas"]["VisitBucket"][];
        };
        /** WorkerActivity */
        WorkerActivity: {
            /** Visitcount */
            visitCount: number;
            /** Taskcount */
            taskCount: number;
            /** Taskcounts */
            taskCounts: {
                [key: string]: number;
            };
            /**
             * Technicianid
             * Format: uuid
             */
            technicianId: string;
            /** Name */
            name: string;
        };
    };
    responses: never;
    parameters: never;
    requestBodies: never;
    headers: never;
    pathItems: never;
}
export type $defs = Record<string, never>;
export interface operations {
    push_changes: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PushRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PushResponse"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    pull_changes: {
        parameters: {
            query?: {
                since?: string | null;
                limit?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PullResponse"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    download_media: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                key: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "image/jpeg": string;
                    "image/png": string;
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    upload_media: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                key: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "image/jpeg": string;
                "image/png": string;
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["StoredMedia"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    replace_report: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                report_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            409: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    delete_report: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                report_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            409: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    update_report: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                report_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            409: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    get_health: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Health"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    request_code: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CodeRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    verify_code: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CodeVerification"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SignIn"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    get_current_user: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["UserProfile"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    sign_out: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    get_entitlement: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Entitlement"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    request_office_code: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CodeRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    sign_in_to_office: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["OfficeSignIn"];
            };
        };
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    get_office_session: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["OfficeSession"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    sign_out_of_office: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    get_shared_overview: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SharedOverview"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    list_shared_reports: {
        parameters: {
            query?: {
                page?: number;
                sort?: "sealed" | "machine" | "customer" | "technician";
                direction?: "asc" | "desc";
                from?: string | null;
                to?: string | null;
                customerId?: string | null;
                machineId?: string | null;
                technicianId?: string | null;
                articleId?: string | null;
                invoiceBatchId?: string | null;
                task?: components["schemas"]["TaskType"] | null;
                text?: string;
                latestOnly?: boolean;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_ReportListItem_"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    export_shared_reports: {
        parameters: {
            query: {
                sort?: "sealed" | "machine" | "customer" | "technician";
                direction?: "asc" | "desc";
                from?: string | null;
                to?: string | null;
                customerId?: string | null;
                machineId?: string | null;
                technicianId?: string | null;
                articleId?: string | null;
                invoiceBatchId?: string | null;
                task?: components["schemas"]["TaskType"] | null;
                text?: string;
                latestOnly?: boolean;
                format: "csv" | "xlsx";
                rows?: "reports" | "lines";
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    get_shared_report: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                report_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ReportDetail"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    download_shared_pdf: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                report_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    download_shared_media: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                report_id: string;
                key: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    download_archive: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    list_reports: {
        parameters: {
            query?: {
                page?: number;
                sort?: "sealed" | "machine" | "customer" | "technician";
                direction?: "asc" | "desc";
                from?: string | null;
                to?: string | null;
                customerId?: string | null;
                machineId?: string | null;
                technicianId?: string | null;
                articleId?: string | null;
                invoiceBatchId?: string | null;
                task?: components["schemas"]["TaskType"] | null;
                text?: string;
                latestOnly?: boolean;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_ReportListItem_"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    get_report_totals: {
        parameters: {
            query?: {
                from?: string | null;
                to?: string | null;
                customerId?: string | null;
                machineId?: string | null;
                technicianId?: string | null;
                articleId?: string | null;
                invoiceBatchId?: string | null;
                task?: components["schemas"]["TaskType"] | null;
                text?: string;
                latestOnly?: boolean;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ReportTotals"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    export_reports: {
        parameters: {
            query: {
                sort?: "sealed" | "machine" | "customer" | "technician";
                direction?: "asc" | "desc";
                from?: string | null;
                to?: string | null;
                customerId?: string | null;
                machineId?: string | null;
                technicianId?: string | null;
                articleId?: string | null;
                invoiceBatchId?: string | null;
                task?: components["schemas"]["TaskType"] | null;
                text?: string;
                latestOnly?: boolean;
                format: "csv" | "xlsx";
                rows?: "reports" | "lines";
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    get_report_detail: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                report_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ReportDetail"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    download_report_pdf: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                report_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    download_report_media: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                report_id: string;
                key: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    list_options: {
        parameters: {
            query?: {
                text?: string;
                selectedId?: string | null;
            };
            header?: never;
            path: {
                entity: "customers" | "machines" | "technicians" | "articles";
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["OptionList"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    get_setup_progress: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SetupProgress"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    list_share_links: {
        parameters: {
            query?: {
                page?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_ShareLinkItem_"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    create_share_link: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["NewShareLink"];
            };
        };
        responses: {
            /** @description Successful Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CreatedShareLink"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    revoke_share_link: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                link_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    get_visit_series: {
        parameters: {
            query?: {
                page?: number;
                from?: string | null;
                to?: string | null;
                customerId?: string | null;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["VisitSeries"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    list_worker_activity: {
        parameters: {
            query?: {
                page?: number;
                from?: string | null;
                to?: string | null;
                customerId?: string | null;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_WorkerActivity_"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    list_machine_activity: {
        parameters: {
            query?: {
                page?: number;
                from?: string | null;
                to?: string | null;
                customerId?: string | null;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_MachineActivity_"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    list_article_totals: {
        parameters: {
            query?: {
                page?: number;
                from?: string | null;
                to?: string | null;
                customerId?: string | null;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ArticleTotal"][];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    list_restock_totals: {
        parameters: {
            query?: {
                page?: number;
                from?: string | null;
                to?: string | null;
                customerId?: string | null;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_RestockTotal_"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    list_unserviced_machines: {
        parameters: {
            query?: {
                page?: number;
                from?: string | null;
                to?: string | null;
                customerId?: string | null;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_UnservicedMachine_"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    export_insight: {
        parameters: {
            query?: {
                page?: number;
                from?: string | null;
                to?: string | null;
                customerId?: string | null;
            };
            header?: never;
            path: {
                name: components["schemas"]["InsightName"];
                extension: "csv" | "xlsx";
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    get_invoice_draft: {
        parameters: {
            query: {
                from: string;
                to: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["InvoiceDraft"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    get_draft_statement: {
        parameters: {
            query: {
                from: string;
                to: string;
            };
            header?: never;
            path: {
                customer_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Statement"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    list_invoice_batches: {
        parameters: {
            query?: {
                page?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_BatchItem_"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    create_invoice_batch: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["InvoiceScope"];
            };
        };
        responses: {
            /** @description Successful Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["BatchReference"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    get_invoice_batch: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                batch_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["BatchDetail"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    get_batch_statement: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                batch_id: string;
                customer_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Statement"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    download_invoice_file: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                batch_id: string;
                name: components["schemas"]["InvoiceFileName"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    void_invoice_batch: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                batch_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    list_customers: {
        parameters: {
            query?: {
                page?: number;
                text?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CountedPage_CustomerItem_"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    create_customer: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CustomerFields"];
            };
        };
        responses: {
            /** @description Successful Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CustomerRow"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    get_customer: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                customer_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CustomerRow"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    update_customer: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                customer_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CustomerEdit"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CustomerRow"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    delete_customer: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                customer_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    list_machines: {
        parameters: {
            query?: {
                page?: number;
                text?: string;
                customerId?: string | null;
                machineId?: string | null;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CountedPage_MachineItem_"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    create_machine: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["MachineFields"];
            };
        };
        responses: {
            /** @description Successful Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["MachineRow"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    download_machine_labels: {
        parameters: {
            query?: {
                text?: string;
                customerId?: string | null;
                machineId?: string | null;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    get_machine: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                machine_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["MachineRow"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    update_machine: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                machine_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["MachineEdit"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["MachineRow"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    list_articles: {
        parameters: {
            query?: {
                page?: number;
                text?: string;
                archived?: boolean | null;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CountedPage_ArticleRow_"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    create_article: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ArticleFields"];
            };
        };
        responses: {
            /** @description Successful Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ArticleRow"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    get_article: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                article_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ArticleRow"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    update_article: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                article_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ArticleEdit"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ArticleRow"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    delete_article: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                article_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ArticleRow"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    list_members: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TeamMember"][];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    add_member: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["NewUser"];
            };
        };
        responses: {
            /** @description Successful Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TeamMember"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    change_member_access: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                user_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["AccessChange"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TeamMember"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    list_logins: {
        parameters: {
            query?: {
                page?: number;
                userId?: string | null;
                outcome?: components["schemas"]["LoginOutcome"] | null;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_LoginItem_"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    list_audit_entries: {
        parameters: {
            query?: {
                page?: number;
                entity?: components["schemas"]["AuditEntity"] | null;
                sequence?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_AuditItem_"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    run_audit_verification: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/jsonl": unknown;
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
}
