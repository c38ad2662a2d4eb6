package app.yardsong.test

import app.yardsong.watch.outbox.WatchFile
import app.yardsong.wear.Inbox
import java.io.File
import java.io.IOException
import java.io.InputStream
import java.io.SequenceInputStream

private val FILE_NAME = WatchFile(RECORDING_ID, recordedAtMs = 1_778_760_000_000, durationMs = 5000, sizeBytes = 5).fileName

private fun createInbox(directory: File) = Inbox(File(directory, "inbox"), temporaryDirectory = directory)

private fun listPaths(directory: File) =
    directory
        .walk()
        .filter { it.isFile }
        .map { it.toRelativeString(directory) }
        .toList()

/** Returns a stream that yields [text] and then calls [onEnd]. */
private fun createStream(
    text: String,
    onEnd: () -> Unit = {},
): InputStream {
    val end =
        object : InputStream() {
            override fun read(): Int {
                onEnd()
                return -1
            }
        }
    return SequenceInputStream(text.byteInputStream(), end)
}

private fun checkRejected(
    directory: File,
    fileName: String,
    content: InputStream,
) {
    val error = runCatching { createInbox(directory).storeFile(fileName, content) }.exceptionOrNull()
    check(error is IOException) { "Expected an IOException, received $error" }
    checkEqual(emptyList<String>(), listPaths(directory))
}

/** Tests of the Android phone's inbox, in mobile/modules/yardsong-wear. */
val INBOX_TESTS =
    listOf(
        Test("Inbox stores a complete file") { directory ->
            createInbox(directory).storeFile(FILE_NAME, createStream("audio"))
            checkEqual("audio", File(directory, "inbox/$FILE_NAME").readText())
        },
        Test("Inbox keeps one copy of a file that arrives twice") { directory ->
            repeat(2) { createInbox(directory).storeFile(FILE_NAME, createStream("audio")) }
            checkEqual(listOf("inbox/$FILE_NAME"), listPaths(directory))
        },
        Test("Inbox does not list a file that is still being copied") { directory ->
            var wasListed: Boolean? = null
            val content = createStream("audio") { wasListed = File(directory, "inbox/$FILE_NAME").exists() }
            createInbox(directory).storeFile(FILE_NAME, content)
            checkEqual(false, wasListed)
        },
        Test("Inbox rejects a truncated file") { directory ->
            checkRejected(directory, FILE_NAME, createStream("aud"))
        },
        Test("Inbox leaves nothing behind when the stream fails") { directory ->
            checkRejected(directory, FILE_NAME, createStream("aud") { throw IOException("Disconnected") })
        },
        Test("Inbox rejects a file name with a directory") { directory ->
            checkRejected(directory, "inbox/../$FILE_NAME", createStream("audio"))
        },
    )
