package ci.nogoya.app

import java.net.InetAddress
import java.net.ServerSocket
import java.util.concurrent.CountDownLatch
import java.util.concurrent.TimeUnit
import java.util.concurrent.atomic.AtomicInteger
import kotlin.concurrent.thread
import okhttp3.ConnectionPool
import okhttp3.OkHttpClient
import okhttp3.Protocol
import okhttp3.Request

/** How many of 6 requests fail after a silent change of network, with 4 connections lying idle. */
fun failuresOf(client: OkHttpClient): Int {
  val server = ServerSocket(0, 0, InetAddress.getLoopbackAddress())
  val network = AtomicInteger()
  val together = CountDownLatch(4)

  // Answers only on the connections that were made on the present network.
  thread(isDaemon = true) {
    while (true) {
      val socket = server.accept()
      val madeOn = network.get()
      together.countDown()
      thread(isDaemon = true) {
        together.await()
        socket.getInputStream().bufferedReader().forEachLine { line ->
          if (line.isEmpty() && madeOn == network.get()) {
            socket.getOutputStream().write("HTTP/1.1 204 No Content\r\n\r\n".toByteArray())
          }
        }
      }
    }
  }

  val request = Request.Builder().url("http://127.0.0.1:${server.localPort}/").build()
  fun fails() = runCatching { client.newCall(request).execute().close() }.isFailure

  List(4) { thread { fails() } }.forEach { it.join() }
  network.incrementAndGet()
  return (1..6).count { fails() }
}

fun main() {
  val client =
    OkHttpClient.Builder().callTimeout(2, TimeUnit.SECONDS).droppingDeadConnections().build()
  val asBlobUtilMakesIt = client.newBuilder().connectionPool(ConnectionPool()).build()

  val failures = listOf(client, asBlobUtilMakesIt).map(::failuresOf)
  check(failures == listOf(1, 1)) { "$failures of 6 requests failed" }
  check(Protocol.HTTP_2 !in client.protocols())
}
